import type { DocumentKind } from '@lunas/core';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ComponentProps, JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../../runtime';
import { colors, radii, sizes, spacing } from '../../../theme';
import {
  Button,
  Card,
  Columns,
  ListRow,
  Notice,
  Sheet,
  Stack,
  Text,
  useSheet,
} from '../../ui';
import { useDocumentPhoto } from '../hooks/useDocumentPhoto';

interface DocumentCardProps {
  kind: DocumentKind;
  isRequired: boolean;
}

export function DocumentCard({
  kind,
  isRequired,
}: DocumentCardProps): JSX.Element {
  const { t } = useTranslation();
  const { device } = useServices();
  const { uri, busySource, problem, addPhoto, removePhoto } =
    useDocumentPhoto(kind);
  const previewSheet = useSheet();
  const document = t(`apply.document.${kind}`);

  function getButtonProps(
    action: 'camera' | 'gallery' | 'retake' | 'remove'
  ): Omit<ComponentProps<typeof Button>, 'onPress'> {
    const label = t(`apply.photo.${action}`);
    return {
      label,
      accessibilityLabel: t('apply.photo.action', { action: label, document }),
      variant: 'secondary',
      isCompact: true,
    };
  }

  return (
    <Card style={styles.card}>
      {uri ? (
        <ListRow
          leading={
            <Image
              source={{ uri }}
              resizeMethod="resize"
              style={styles.thumbnail}
            />
          }
          title={document}
          subtitle={t('apply.photo.tapToCheck')}
          onPress={previewSheet.open}
        />
      ) : (
        <ListRow
          icon={isRequired ? IdCard : FileText}
          tone={isRequired ? 'accent' : 'neutral'}
          title={document}
          subtitle={
            isRequired ? t('apply.photo.required') : t('apply.photo.optional')
          }
        />
      )}
      <Stack gap="md">
        {problem && (
          <Notice
            tone="warning"
            message={t(`apply.photo.problem.${problem}`)}
          />
        )}
        <Columns minColumnWidth={sizes.minNarrowColumn}>
          <Button
            {...getButtonProps(uri ? 'retake' : 'camera')}
            icon={Camera}
            isBusy={busySource === 'camera'}
            onPress={() => addPhoto('camera')}
          />
          {uri && !problem ? (
            <Button
              {...getButtonProps('remove')}
              icon={Trash2}
              onPress={removePhoto}
            />
          ) : (
            <Button
              {...getButtonProps('gallery')}
              icon={ImageIcon}
              isBusy={busySource === 'gallery'}
              onPress={() => addPhoto('gallery')}
            />
          )}
        </Columns>
        {problem?.endsWith('denied') && (
          <Button
            label={t('common.openSettings')}
            variant="link"
            onPress={() => device.openAppSettings()}
          />
        )}
      </Stack>
      {uri ? (
        <Sheet {...previewSheet.props} title={document}>
          <Image
            source={{ uri }}
            accessible
            aria-label={t('apply.photo.preview', { document })}
            resizeMode="contain"
            style={styles.preview}
          />
          <Text color="secondary" isCentered>
            {t('apply.photo.previewHint')}
          </Text>
        </Sheet>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: 0 },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.iconTile,
    borderRadius: radii.control,
  },
  preview: {
    height: sizes.photoPreview,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
