import { useState } from 'react';

import { CLAIM_REASONS } from '../../../domain/claimForm';
import { Card, RowGroup } from '../../components/Card';
import { REASON_WORDING } from '../../components/claims/reasons';
import { Header } from '../../components/Header';
import { IconList, type IconListItem } from '../../components/IconList';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatusHero } from '../../components/StatusHero';

interface Guide {
  steps: IconListItem[];
  refundTerms: string;
}

const AUDIENCE_LABELS = { buyer: 'When you buy', seller: 'When you sell' };

type Audience = keyof typeof AUDIENCE_LABELS;

const GUIDES: Record<Audience, Guide> = {
  buyer: {
    steps: [
      {
        icon: 'lock',
        title: 'We hold your payment',
        message: 'The seller is paid only once your order is complete.',
      },
      {
        icon: 'package-open',
        title: 'You have 3 days to check',
        message: 'They start at delivery. Tapping Confirm received ends your protection early.',
      },
      {
        icon: 'camera',
        title: 'Report a problem with photos',
        message: 'Open the order and tap Report a problem. Your payment stays on hold.',
      },
      {
        icon: 'scale',
        title: 'Our team decides',
        message: 'We compare your photos with the listing, then refund you or explain why not.',
      },
    ],
    refundTerms:
      'A refund covers the item and shipping, and you don’t send anything back. A change of mind, or a size that matches the listing, isn’t covered.',
  },
  seller: {
    steps: [
      {
        icon: 'scan-search',
        title: 'Show it as it is',
        message: 'Photograph any flaw and pack well. We judge by the listing as it was when sold.',
      },
      {
        icon: 'bell',
        title: 'We tell you at once',
        message: 'If a buyer reports a problem, you see her photos and that payout is on hold.',
      },
      {
        icon: 'reply',
        title: 'You can reply once',
        message: 'Add your side and photos soon. Our team may decide without waiting.',
      },
      {
        icon: 'scale',
        title: 'Our team decides',
        message: 'If we don’t approve the claim, your payout is scheduled for a day later.',
      },
    ],
    refundTerms:
      'If we refund the buyer, you aren’t paid for that order and you pay no fee. The item isn’t returned to you or put back in stock.',
  },
};

export function BuyerProtectionScreen() {
  const [audience, setAudience] = useState<Audience>('buyer');
  const { steps, refundTerms } = GUIDES[audience];
  return (
    <Screen header={<Header title="How buyer protection works" />} background="grouped">
      <StatusHero
        icon="shield-check"
        tone="success"
        title="Every order is protected"
        message="The buyer gets a full refund if an item is:"
      />
      <RowGroup>
        {CLAIM_REASONS.map(reason => {
          const { icon, label, description } = REASON_WORDING[reason];
          return <ListRow key={reason} icon={icon} label={label} description={description} />;
        })}
      </RowGroup>
      <SegmentedControl options={AUDIENCE_LABELS} value={audience} onChange={setAudience} />
      <Card>
        <IconList items={steps} />
      </Card>
      <Notice
        tone="primary"
        icon="info"
        title="No returns and no partial refunds"
        message={refundTerms}
      />
    </Screen>
  );
}
