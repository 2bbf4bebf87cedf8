import Activity from 'lucide-react-native/icons/activity';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useBillingProducts } from '@/lib/hooks/useBillingProducts';

const BENEFITS = [
  {
    icon: Activity,
    title: 'Five more live pages',
    detail: 'Watts, heart rate, pace, force and energy',
  },
  { icon: Trophy, title: 'Personal bests', detail: '500 m to marathon, and 1 to 60 minutes' },
  {
    icon: ChartColumn,
    title: 'Trends, zones and pacing',
    detail: 'With pace bands from your best 2k',
  },
];

const FAMILY_BENEFIT = {
  icon: Users,
  title: 'Share with your family',
  detail: 'One subscription, through Family Sharing',
};

/** `isCompact` omits the details, which would push the purchase button off a small window. */
export function ProBenefits({ isCompact }: { isCompact: boolean }): ReactElement {
  const isFamilyShareable = useBillingProducts().data?.every(
    (product) => product.isFamilyShareable,
  );
  const benefits = isFamilyShareable ? [...BENEFITS, FAMILY_BENEFIT] : BENEFITS;
  return (
    <View className={isCompact ? 'gap-1.5' : 'gap-3'}>
      {benefits.map(({ icon, title, detail }) => (
        <View key={title} accessible className="flex-row items-center gap-3">
          {isCompact ? <Icon icon={icon} color="accent" /> : <IconTile icon={icon} />}
          <View className="flex-1">
            <Text variant="label">{title}</Text>
            {!isCompact && <Text variant="caption">{detail}</Text>}
          </View>
        </View>
      ))}
    </View>
  );
}
