import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../runtime';
import { colors, sizes, spacing } from '../../../theme';
import { SpacedRow, Text, Touchable, useAnnouncement } from '../../ui';

const FEEDBACK_DURATION_MS = 2_000;

interface CopyRowProps {
  label: string;
  value: string;
}

export function CopyRow({ label, value }: CopyRowProps): JSX.Element {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('common.copied') : undefined);

  useEffect(() => {
    if (!isCopied) {
      return undefined;
    }
    const timer = setTimeout(() => setIsCopied(false), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  return (
    <Touchable
      aria-label={t('common.copy', { label, value })}
      onPress={() => {
        clipboard.copyText(value);
        setIsCopied(true);
      }}
      style={styles.row}
    >
      <SpacedRow>
        <Text variant="small" color={isCopied ? 'success' : 'secondary'}>
          {isCopied ? t('common.copied') : label}
        </Text>
        <View style={styles.value}>
          <Text isBold style={styles.valueText}>
            {value}
          </Text>
          {isCopied ? (
            <Check size={sizes.icon} color={colors.success} />
          ) : (
            <Copy size={sizes.icon} color={colors.accent} />
          )}
        </View>
      </SpacedRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingVertical: spacing.md },
  value: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  valueText: { flexShrink: 1 },
});
