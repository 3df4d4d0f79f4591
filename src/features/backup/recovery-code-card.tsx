import { utf8fromString } from '@exodus/bytes/utf8.js';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { toFileName } from '../../domain/file-name';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useDevice } from '../shell/services';
import { useBackupFailurePrompt } from './use-backup-failure-prompt';

const GROUPS_PER_LINE = 4;

export function RecoveryCodeCard({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const showSnackbar = useSnackbar();
  const showFailure = useBackupFailurePrompt(t('form.saveFailed'));
  const groups = code.split('-');
  const lines = [groups.slice(0, GROUPS_PER_LINE), groups.slice(GROUPS_PER_LINE)];

  const shareCode = (): Promise<void> => {
    const appName = t('common.appName');
    return device.shareFile({
      name: toFileName(`${appName} ${t('recoveryCode.title')}`, 'txt'),
      mimeType: 'text/plain',
      bytes: utf8fromString(t('recoveryCode.fileText', { appName, code })),
    });
  };
  const copyCode = async (): Promise<void> => {
    if (await device.copyText(code)) showSnackbar(t('recoveryCode.copied'));
  };
  return (
    <Card>
      <Text selectable variant="titleLarge" style={styles.code}>
        {lines.map((line) => line.join('-')).join('\n')}
      </Text>
      <Row wrap>
        <Button
          variant="secondary"
          icon={Share2}
          label={t('recoveryCode.share')}
          onPress={() => void shareCode().catch(showFailure)}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon={Copy}
          label={t('recoveryCode.copy')}
          onPress={() => void copyCode().catch(showFailure)}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    lineHeight: 36,
    paddingVertical: spacing.sm,
    textAlign: 'center',
  },
  action: { flexGrow: 1 },
});
