import { useTranslation } from 'react-i18next';

import type { Activity } from '@/api/schema';
import { SegmentedControl } from '@/components/segmented-control';

const timerActivities: Activity[] = ['direct_contact', 'indirect_work', 'travel', 'no_show'];

interface ActivityControlProps {
  value: Activity;
  onChange(activity: Activity): void;
  /** Internal time has no client, so it is never booked by a timer. */
  offersInternal?: boolean;
}

export function ActivityControl({ value, onChange, offersInternal }: ActivityControlProps) {
  const { t } = useTranslation();
  const activities: Activity[] = offersInternal ? [...timerActivities, 'internal'] : timerActivities;
  const options = activities.map((activity) => ({
    value: activity,
    label: t(`time.shortActivities.${activity}`),
  }));
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
