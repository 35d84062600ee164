import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSession } from '../../store/session';
import type { User } from '../../types/api';
import { AddressFormScreen } from '../screens/addresses/AddressFormScreen';
import { AddressesScreen } from '../screens/addresses/AddressesScreen';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { CheckoutScreen } from '../screens/checkout/CheckoutScreen';
import { ClaimQueueScreen } from '../screens/claimReview/ClaimQueueScreen';
import { ClaimReviewScreen } from '../screens/claimReview/ClaimReviewScreen';
import { BuyerProtectionScreen } from '../screens/claims/BuyerProtectionScreen';
import { ClaimDetailScreen } from '../screens/claims/ClaimDetailScreen';
import { ClaimFormScreen } from '../screens/claims/ClaimFormScreen';
import { ClaimReplyScreen } from '../screens/claims/ClaimReplyScreen';
import { ListingDetailScreen } from '../screens/listing/ListingDetailScreen';
import { ManagedShopsScreen } from '../screens/managedShops/ManagedShopsScreen';
import { ThreadScreen } from '../screens/messages/ThreadScreen';
import { MyShopScreen } from '../screens/myShop/MyShopScreen';
import { PayoutAccountScreen } from '../screens/myShop/PayoutAccountScreen';
import { OrderAlertsScreen } from '../screens/orderAlerts/OrderAlertsScreen';
import { ManagedOrdersScreen } from '../screens/orders/ManagedOrdersScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { HelpScreen } from '../screens/profile/HelpScreen';
import { BlockedMembersScreen } from '../screens/safety/BlockedMembersScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { ListingSearchScreen } from '../screens/search/ListingSearchScreen';
import { ListingFormScreen } from '../screens/sell/ListingFormScreen';
import { ShopScreen } from '../screens/shop/ShopScreen';
import { ReportQueueScreen } from '../screens/staff/ReportQueueScreen';
import { ReportReviewScreen } from '../screens/staff/ReportReviewScreen';
import { StaffHomeScreen } from '../screens/staff/StaffHomeScreen';
import { StaffListingSearchScreen } from '../screens/staff/StaffListingSearchScreen';
import { VerificationQueueScreen } from '../screens/verification/VerificationQueueScreen';
import { VerificationReviewScreen } from '../screens/verification/VerificationReviewScreen';
import { VerificationScreen } from '../screens/verification/VerificationScreen';
import { MainTabs } from './MainTabs';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

// Not a native modal, which would cover the sheets and toasts drawn at the root.
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

// From iOS 26 a swipe anywhere goes back, which competes with swiping and panning photos.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function SignedOutStack() {
  const hasExpired = useSession(state => state.hasExpired);
  return (
    <Stack.Navigator
      initialRouteName={hasExpired ? 'SignIn' : 'Welcome'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}

export function SignedInStack({ user }: { user: User }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Verification" component={VerificationScreen} />
      <Stack.Screen name="Search" component={ListingSearchScreen} />
      <Stack.Screen
        name="ListingDetail"
        component={ListingDetailScreen}
        options={EDGE_SWIPE_ONLY}
      />
      <Stack.Screen name="Shop" component={ShopScreen} />
      <Stack.Screen name="Saved" component={SavedScreen} />
      <Stack.Screen name="ListingForm" component={ListingFormScreen} options={SLIDE_UP} />
      <Stack.Screen name="MyShop" component={MyShopScreen} />
      <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="ClaimForm" component={ClaimFormScreen} options={SLIDE_UP} />
      <Stack.Screen name="ClaimDetail" component={ClaimDetailScreen} />
      <Stack.Screen name="ClaimReply" component={ClaimReplyScreen} options={SLIDE_UP} />
      <Stack.Screen name="BuyerProtection" component={BuyerProtectionScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="Addresses" component={AddressesScreen} />
      <Stack.Screen name="AddressForm" component={AddressFormScreen} />
      <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ ...EDGE_SWIPE_ONLY, animation: 'fade' }}
      />
      {user.role === 'staff' && (
        <Stack.Group>
          <Stack.Screen name="StaffHome" component={StaffHomeScreen} />
          <Stack.Screen name="VerificationQueue" component={VerificationQueueScreen} />
          <Stack.Screen name="VerificationReview" component={VerificationReviewScreen} />
          <Stack.Screen name="ClaimQueue" component={ClaimQueueScreen} />
          <Stack.Screen name="ClaimReview" component={ClaimReviewScreen} />
          <Stack.Screen name="OrderAlerts" component={OrderAlertsScreen} />
          <Stack.Screen name="ManagedShops" component={ManagedShopsScreen} />
          <Stack.Screen name="ManagedOrders" component={ManagedOrdersScreen} />
          <Stack.Screen name="ReportQueue" component={ReportQueueScreen} />
          <Stack.Screen name="ReportReview" component={ReportReviewScreen} />
          <Stack.Screen name="StaffListingSearch" component={StaffListingSearchScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
