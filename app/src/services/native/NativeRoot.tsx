import { useCallback, useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../../App';
import { Button, Text } from '../../components/ui';
import { t } from '../../locales/i18n';
import { colors, spacing } from '../../theme';
import type { CrashReporter, Services } from '../Services';

interface NativeRootProps {
  createServices: () => Promise<Services>;
  crashReporter: CrashReporter;
}

/** Shows the background until the services are ready, and a retry if they fail. */
export function NativeRoot({
  createServices,
  crashReporter,
}: NativeRootProps): JSX.Element {
  const [services, setServices] = useState<Services | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadServices = useCallback(async () => {
    setHasFailed(false);
    try {
      setServices(await createServices());
    } catch (error) {
      console.error(error);
      crashReporter.reportError(error);
      setHasFailed(true);
    }
  }, [createServices, crashReporter]);

  useEffect(() => {
    void loadServices();
  }, [loadServices]);

  if (services) {
    return <App services={services} />;
  }
  return (
    <View style={styles.screen}>
      {hasFailed && (
        <>
          <Text variant="title" accessibilityRole="header">
            {t('common.startupFailed.title')}
          </Text>
          <Text color="secondary">{t('common.startupFailed.message')}</Text>
          <Button label={t('common.retry')} onPress={loadServices} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.edge,
    backgroundColor: colors.background,
  },
});
