import { useMemo, useState, type ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { DateRangeCard } from '../../components/DateRangeCard';
import { FileSummary } from '../../components/FileSummary';
import { NavigationHeader } from '../../components/Headers';
import { SwitchRow } from '../../components/ListRow';
import { PageIntro } from '../../components/PageIntro';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ShareButton } from '../../components/ShareButton';
import { getJournalRange } from '../../db/checkIns';
import { countExportRows } from '../../db/exportRows';
import { showErrorToast } from '../../hooks/toasts';
import { useAnalytics } from '../../hooks/useAnalytics';
import { useLocalDate } from '../../hooks/useClockValue';
import { useDatabase } from '../../hooks/useDatabase';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { createCsvFile, getCsvFileName, type CsvOptions } from './csv';
import { RANGE_PRESETS, resolveRange, type RangePreset, type RangeSelection } from './exportRange';

function ExportButton({ options, isEmpty }: { options: CsvOptions; isEmpty: boolean }): ReactNode {
  const { fileTransfer } = useServices();
  const database = useDatabase();
  const analytics = useAnalytics();
  const today = useLocalDate();

  async function shareCsv(): Promise<void> {
    try {
      await fileTransfer.shareFile(createCsvFile(database, options, today));
      analytics.track('export_created');
    } catch {
      showErrorToast('Couldn’t export. Check that your phone has free space, then try again.');
    }
  }

  return (
    <ShareButton
      label="Export"
      busyLabel="Exporting…"
      emptyLabel="Nothing to export"
      isEmpty={isEmpty}
      onShare={shareCsv}
    />
  );
}

export function ExportScreen(): ReactNode {
  const { formatCount } = useLocale();
  const today = useLocalDate();
  const journalRange = useDatabaseQuery(getJournalRange);
  const [selection, setSelection] = useState<RangeSelection>('all');
  const [includesNotes, setIncludesNotes] = useState(true);
  const [includesPlaces, setIncludesPlaces] = useState(true);
  const range = useMemo(
    () => resolveRange(selection, journalRange, today),
    [selection, journalRange, today],
  );
  const { checkInCount, dayCount } = useDatabaseQuery(countExportRows, range);
  const maximumDate = resolveRange('all', journalRange, today).endDate;
  const isEmpty = checkInCount === 0;

  return (
    <Screen
      header={<NavigationHeader title="Export" />}
      footer={<ExportButton options={{ range, includesNotes, includesPlaces }} isEmpty={isEmpty} />}
    >
      <PageIntro
        title={'Share with someone you\u00a0trust'}
        message="A spreadsheet of your check-ins, ready for a therapist or doctor."
      />
      <SegmentedControl<RangePreset>
        label="Date range"
        options={RANGE_PRESETS}
        value={typeof selection === 'object' ? 'custom' : selection}
        onChange={(preset) => setSelection(preset === 'custom' ? range : preset)}
      />
      <DateRangeCard range={range} maximumDate={maximumDate} onChange={setSelection} />
      <ListCard>
        <SwitchRow
          icon="document-text-outline"
          title="Include notes"
          isOn={includesNotes}
          onChange={setIncludesNotes}
        />
        <SwitchRow
          icon="location-outline"
          title="Include places"
          isOn={includesPlaces}
          onChange={setIncludesPlaces}
        />
      </ListCard>
      {isEmpty ? (
        <FileSummary
          icon="calendar-clear-outline"
          title={journalRange ? 'No check-ins on these dates' : 'No check-ins yet'}
          detail={journalRange ? 'Try a wider range.' : 'You can export after your first one.'}
        />
      ) : (
        <FileSummary
          icon="grid-outline"
          title={getCsvFileName(today)}
          detail={`${formatCount(checkInCount, 'check-in')} over ${formatCount(dayCount, 'day')}`}
        />
      )}
    </Screen>
  );
}
