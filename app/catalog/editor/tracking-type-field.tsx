import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-row';
import type { TrackingType } from '@/lib/api/generated/types.gen';
import { zTrackingType } from '@/lib/api/generated/zod.gen';

interface TrackingTypeFieldProps {
  value: TrackingType;
  isLocked: boolean;
  onChange: (trackingType: TrackingType) => void;
}

export function TrackingTypeField({ value, isLocked, onChange }: TrackingTypeFieldProps) {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('catalog.editor.trackingType')}>
      {isLocked ? (
        <ListRow
          title={t(`catalog.trackingTypes.${value}.title`)}
          subtitle={t('catalog.editor.trackingTypeLocked')}
          endAccessory={<Icon name="lock-outline" color="muted" />}
        />
      ) : (
        zTrackingType.options.map((trackingType) => (
          <OptionRow
            key={trackingType}
            title={t(`catalog.trackingTypes.${trackingType}.title`)}
            subtitle={t(`catalog.trackingTypes.${trackingType}.example`)}
            isSelected={trackingType === value}
            onPress={() => onChange(trackingType)}
          />
        ))
      )}
    </ListGroup>
  );
}
