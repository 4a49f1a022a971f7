import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { DateField, TimeField } from '@/components/date-time-field';
import { TextField } from '@/components/text-field';
import { addDays, getDaysBetween } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { splitTimeEntryAtMidnight } from '../rules/split';
import type { TimeEntryForm } from './use-time-entry-form';
import { ViolationBanner } from './violation-banner';

const MAX_BREAK_DIGITS = 4;
const endCodes = ['invalid_time_range', 'duration_too_long'];
const dayCodes = ['statement_not_open', 'start_date_in_future', 'client_closed'];

/** When the work took place, with the first rule that these times violate. */
export function TimeFields({ state }: { state: TimeEntryForm }) {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const { values, setValues, entry, missingClockTime, violation, correction } = state;
  const code = violation?.code ?? '';
  const hasEndDay = values.endDayOffset > 0;
  const partCount = state.isValid ? splitTimeEntryAtMidnight(entry, timeZone).length : 1;
  return (
    <>
      <View className="flex-row gap-2">
        <DateField
          label={t('time.form.date')}
          value={values.day}
          onChange={(day) => setValues({ day })}
          isShort={hasEndDay}
          isInvalid={dayCodes.includes(code)}
          className="flex-1"
        />
        {hasEndDay && (
          <DateField
            label={t('time.form.endDate')}
            value={addDays(values.day, values.endDayOffset)}
            onChange={(endDay) =>
              setValues({ endDayOffset: Math.max(0, getDaysBetween(values.day, endDay)) })
            }
            isShort
            className="flex-1"
          />
        )}
      </View>
      <View className="flex-row items-end gap-2">
        <TimeField
          label={t('time.form.start')}
          value={values.startTime}
          onChange={(startTime) => setValues({ startTime })}
          isInvalid={missingClockTime === 'start' || correction?.kind === 'startAt'}
          className="flex-1"
        />
        <TimeField
          label={t('time.form.end')}
          value={values.endTime}
          onChange={(endTime) => setValues({ endTime })}
          isInvalid={missingClockTime === 'end' || correction?.kind === 'endAt' || endCodes.includes(code)}
          className="flex-1"
        />
        <TextField
          label={t('time.form.break')}
          value={values.breakText}
          onChangeText={(text) => setValues({ breakText: text.replace(/\D/g, '') })}
          keyboardType="number-pad"
          maxLength={MAX_BREAK_DIGITS}
          selectTextOnFocus
          isInvalid={code === 'invalid_break'}
          className="flex-1"
        />
      </View>
      {missingClockTime && <Banner tone="danger" title={t('errors.clock_time_missing')} />}
      {violation && (
        <ViolationBanner violation={violation} correction={correction} onCorrect={state.applyCorrection} />
      )}
      {partCount > 1 && (
        <Banner tone="info" icon="moon" title={t('time.form.splitMessage', { count: partCount })} />
      )}
    </>
  );
}
