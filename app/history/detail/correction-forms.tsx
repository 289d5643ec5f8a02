import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useSheetDiscardGuard } from '@/components/ui/discard-changes';
import { SheetBody, SheetFooter } from '@/components/ui/sheet';
import { StepperRow } from '@/components/ui/stepper-row';
import type { Session } from '@/lib/api/generated/types.gen';
import type { SessionCorrection } from '@/lib/db/history/session-correction-repository';
import { getMonth } from '@/lib/domain/history/calendar-month';
import { isInRange, type NumberRange } from '@/lib/domain/number-input';

import { MonthCalendar } from '../month-calendar';

const HOUR_RANGE: NumberRange = { min: 0, max: 23 };
const MINUTE_RANGE: NumberRange = { min: 0, max: 59 };

interface CorrectionFormProps {
  session: Session;
  onSave: (correction: SessionCorrection) => void;
}

function SaveFooter({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <SheetFooter>
      <Button
        label={t('common.save')}
        isDisabled={isDisabled}
        onPress={onPress}
        className="flex-1"
      />
    </SheetFooter>
  );
}

export function DateForm({ session, onSave }: CorrectionFormProps) {
  const [localDate, setLocalDate] = useState(session.localDate);
  const [month, setMonth] = useState(getMonth(localDate));
  useSheetDiscardGuard(localDate !== session.localDate);
  return (
    <>
      <SheetBody>
        <MonthCalendar
          month={month}
          onChangeMonth={setMonth}
          selectedDate={localDate}
          onSelectDate={setLocalDate}
        />
      </SheetBody>
      <SaveFooter
        isDisabled={localDate === session.localDate}
        onPress={() => onSave({ type: 'date', localDate })}
      />
    </>
  );
}

export function DurationForm({ session, onSave }: CorrectionFormProps) {
  const { t } = useTranslation();
  const storedMinutes = Math.floor(session.totalSec / 60);
  const [hours, setHours] = useState<number | null>(Math.floor(storedMinutes / 60));
  const [minutes, setMinutes] = useState<number | null>(storedMinutes % 60);
  const isValid = isInRange(hours, HOUR_RANGE) && isInRange(minutes, MINUTE_RANGE);
  const totalMinutes = (hours ?? 0) * 60 + (minutes ?? 0);
  useSheetDiscardGuard(totalMinutes !== storedMinutes);
  return (
    <>
      <SheetBody>
        <StepperRow
          label={t('history.detail.hours')}
          value={hours}
          onChange={setHours}
          range={HOUR_RANGE}
        />
        <StepperRow
          label={t('history.detail.minutes')}
          value={minutes}
          onChange={setMinutes}
          range={MINUTE_RANGE}
        />
      </SheetBody>
      <SaveFooter
        isDisabled={!isValid || totalMinutes === storedMinutes}
        onPress={() => onSave({ type: 'duration', totalSec: totalMinutes * 60 })}
      />
    </>
  );
}
