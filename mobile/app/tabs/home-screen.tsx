import { GiftGreeting } from '@/components/gift/gift-greeting'
import { UsualOrderSection } from '@/components/history/usual-order-section'
import { CoinSummary } from '@/components/home/coin-summary'
import { HomeHeading } from '@/components/home/home-heading'
import { MenuCategories } from '@/components/home/menu-categories'
import { OrderBanner } from '@/components/home/order-banner'
import { StaggeredSection } from '@/components/home/staggered-section'
import { TabScreen } from '@/components/layout/tab-screen'
import { TabSections } from '@/components/layout/tab-sections'
import { ClosedNotice } from '@/components/location/closed-notice'
import { LocationChangeNotice } from '@/components/location/location-change-notice'
import { LocationChip } from '@/components/location/location-chip'
import { ActiveOrderCards } from '@/components/tracking/active-order-cards'

export function HomeScreen() {
  return (
    <TabScreen title={<LocationChip />}>
      <TabSections>
        <StaggeredSection index={0}>
          <LocationChangeNotice />
          <HomeHeading />
        </StaggeredSection>
        <StaggeredSection index={1}>
          <CoinSummary />
          <ActiveOrderCards />
          <GiftGreeting />
        </StaggeredSection>
        <StaggeredSection index={2}>
          <ClosedNotice />
          <OrderBanner />
        </StaggeredSection>
        <StaggeredSection index={3}>
          <UsualOrderSection />
          <MenuCategories />
        </StaggeredSection>
      </TabSections>
    </TabScreen>
  )
}
