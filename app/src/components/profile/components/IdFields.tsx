import { ID_TYPES, maskIdNumber, type IdType } from '@lunas/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FieldFrame,
  PickerField,
  SegmentedControl,
  TextField,
  useFormField,
} from '../../ui';
import { applyIdMask } from '../utils/masks';

/** A saved ID number is never shown in full: changing it starts from an empty field. */
export function IdFields(): JSX.Element {
  const { t } = useTranslation();
  const idType = useFormField<IdType>('idType');
  const { onChange, ...idNumber } = useFormField('idNumber');
  const [mode, setMode] = useState<'new' | 'masked' | 'replacing'>(
    idNumber.value ? 'masked' : 'new'
  );

  return (
    <>
      <FieldFrame label={t('profile.idType')}>
        <SegmentedControl
          label={t('profile.idType')}
          options={ID_TYPES}
          getOptionLabel={(option) => t(`profile.idTypes.${option}`)}
          value={idType.value}
          onChange={idType.onChange}
        />
      </FieldFrame>
      {mode === 'masked' ? (
        <PickerField
          label={t('profile.idNumber')}
          text={maskIdNumber(idNumber.value)}
          error={idNumber.error}
          icon={Pencil}
          onPress={() => {
            onChange('');
            setMode('replacing');
          }}
        />
      ) : (
        <TextField
          {...idNumber}
          label={t('profile.idNumber')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={mode === 'replacing'}
          onChangeText={(text) => onChange(applyIdMask(text, idType.value))}
        />
      )}
    </>
  );
}
