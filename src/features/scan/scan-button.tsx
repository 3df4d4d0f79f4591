import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meter } from '../../domain/meters/meter';
import type { Tariff } from '../../domain/readings/reading';
import type { Instant } from '../../domain/time/time-range';
import { Button } from '../../ui/button';
import { navigateBack } from '../../ui/navigate-back';
import { Scanner, type ScanResult } from './scanner';

interface ScanButtonProps {
  meter: Meter;
  tariff: Tariff;
  takenAt: Instant;
  /** Opens the scanner at once. Going back from that scan also leaves the screen. */
  startsWithScan: boolean;
  onScan: (result: ScanResult) => void;
  /** Called after the scanner has closed, if the user chose to type the value. */
  onTypeValue: () => void;
}

type ScanState = 'closed' | 'openedAtStart' | 'openedByButton' | 'closedForTyping';

export function ScanButton({
  startsWithScan,
  onScan,
  onTypeValue,
  ...target
}: ScanButtonProps): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<ScanState>(startsWithScan ? 'openedAtStart' : 'closed');

  // A field cannot take the focus while the scanner traps it.
  const startTyping = useEffectEvent(onTypeValue);
  useEffect(() => {
    if (state === 'closedForTyping') startTyping();
  }, [state]);

  return (
    <>
      <Button
        label={t('scan.action')}
        icon={ScanLine}
        variant="secondary"
        onPress={() => setState('openedByButton')}
      />
      {(state === 'openedAtStart' || state === 'openedByButton') && (
        <Scanner
          {...target}
          onScan={(result) => {
            setState('closed');
            onScan(result);
          }}
          onClose={() => setState('closedForTyping')}
          onCancel={() => {
            setState('closed');
            if (state === 'openedAtStart') navigateBack();
          }}
        />
      )}
    </>
  );
}
