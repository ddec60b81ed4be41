import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Notice } from '../../../../data/appState';
import type { HouseholdData } from '../../../../domain/householdData';
import { LoggedStatus } from '../../../components';
import { Banner, Card, Icon, Stack, Text, useAnnouncement } from '../../../primitives';
import { sizes } from '../../../theme';
import type { TodayBanner } from './bannerContext';
import { useBanners } from './useBanners';

/** More banners than this would push the doses off the first screen. */
const MAX_VISIBLE_COUNT = 2;

function CollapsedBanner(props: Pick<TodayBanner, 'title' | 'tone' | 'icon'> & { onPress: () => void }): ReactElement {
  const { title, tone, icon, onPress } = props;
  return (
    <Card padding="md" aria-label={`Show: ${title}`} onPress={onPress} style={styles.collapsed}>
      <Icon icon={icon} color={tone === 'neutral' ? 'textSubtle' : tone} />
      <Text variant="secondaryStrong" style={styles.collapsedTitle}>
        {title}
      </Text>
      <Icon icon={ChevronDown} size="sm" />
    </Card>
  );
}

interface BannerStackProps {
  data: HouseholdData;
  notices: Notice[];
}

/** One banner is expanded: the user's choice, until a different one becomes the most urgent. */
export const BannerStack = memo(function BannerStack({ data, notices }: BannerStackProps): ReactElement | null {
  const banners = useBanners(data, notices);
  const [choice, setChoice] = useState<{ key: string; firstKey: string } | null>(null);
  const [isShowingAll, setIsShowingAll] = useState(false);
  useAnnouncement(banners.find(({ tone }) => tone === 'warning' || tone === 'danger')?.title);
  const firstKey = banners[0]?.key;
  if (firstKey === undefined) return null;

  const visibleBanners =
    isShowingAll || banners.length <= MAX_VISIBLE_COUNT ? banners : banners.slice(0, MAX_VISIBLE_COUNT - 1);
  const isChoiceCurrent = choice?.firstKey === firstKey && visibleBanners.some(({ key }) => key === choice.key);
  const expandedKey = isChoiceCurrent ? choice.key : firstKey;
  const [firstHiddenBanner, ...otherHiddenBanners] = banners.slice(visibleBanners.length);

  return (
    <Stack gap="sm">
      {visibleBanners.map(({ key, entries, ...banner }) =>
        key === expandedKey ? (
          <Banner key={key} {...banner}>
            {entries?.map((entry) => (
              <LoggedStatus key={entry.logId} entry={entry} />
            ))}
          </Banner>
        ) : (
          <CollapsedBanner key={key} {...banner} onPress={() => setChoice({ key, firstKey })} />
        ),
      )}
      {firstHiddenBanner && (
        <CollapsedBanner
          tone={firstHiddenBanner.tone}
          icon={firstHiddenBanner.icon}
          title={`${firstHiddenBanner.title}, and ${otherHiddenBanners.length} more`}
          onPress={() => setIsShowingAll(true)}
        />
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  collapsed: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  collapsedTitle: { flex: 1 },
});
