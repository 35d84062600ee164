import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Category } from '../../domain/listings';

export type TabParamList = {
  Home: { section?: 'forYou' | 'new' | 'categories' } | undefined;
  Orders: { side?: 'buying' | 'selling' } | undefined;
  Sell: undefined;
  Messages: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Welcome: undefined;

  SignIn: { mode: 'signIn' | 'createAccount' } | undefined;

  CodeEntry: { phone: string; email?: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Verification: undefined;

  Search: { categories?: Category[]; shouldOpenFilters?: boolean } | undefined;

  ListingDetail: { listingId: string };

  Shop: { shopId: string };

  Saved: undefined;

  /** `listingId` edits a listing. Managing staff pass `shopId` to create one for that shop. */
  ListingForm: { listingId?: string; shopId?: string } | undefined;

  /** Managing staff pass `shopId`. */
  MyShop: { shopId?: string } | undefined;

  PayoutAccount: undefined;

  Checkout: { listingId: string };

  OrderDetail: { orderId: string };

  ManagedOrders: { shopId: string; shopName: string };

  ClaimForm: { orderId: string };

  ClaimDetail: { claimId: string };

  ClaimReply: { claimId: string };

  BuyerProtection: undefined;

  /** A buyer may pass `listingId`, and either side of an order `orderId`. */
  Thread: { threadId: string } | { listingId: string } | { orderId: string };

  Addresses: undefined;

  AddressForm: { addressId?: string } | undefined;

  BlockedMembers: undefined;

  Help: undefined;

  DeleteAccount: undefined;

  PhotoViewer: { urls: string[]; index: number };

  StaffHome: undefined;

  VerificationQueue: undefined;

  VerificationReview: { requestId: string };

  ClaimQueue: undefined;

  ClaimReview: { claimId: string };

  OrderAlerts: undefined;

  ManagedShops: undefined;

  ReportQueue: undefined;

  ReportReview: { reportId: string };

  StaffListingSearch: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
