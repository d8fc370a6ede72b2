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

/** A saved ID number shows masked, and stays the value while nothing is typed over it. */
export function IdFields(): JSX.Element {
  const { t } = useTranslation();
  const idType = useFormField<IdType>('idType');
  const { onChange, ...idNumber } = useFormField('idNumber');
  const [savedNumber] = useState(idNumber.value);
  const [typedText, setTypedText] = useState(savedNumber ? undefined : '');

  function changeText(text: string): void {
    const maskedText = applyIdMask(text, idType.value);
    setTypedText(maskedText);
    onChange(maskedText || savedNumber);
  }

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
      {typedText === undefined ? (
        <PickerField
          label={t('profile.idNumber')}
          text={maskIdNumber(savedNumber)}
          error={idNumber.error}
          icon={Pencil}
          onPress={() => setTypedText('')}
        />
      ) : (
        <TextField
          {...idNumber}
          label={t('profile.idNumber')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={savedNumber !== ''}
          placeholder={savedNumber && maskIdNumber(savedNumber)}
          value={typedText}
          onChangeText={changeText}
        />
      )}
    </>
  );
}
