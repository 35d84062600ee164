import type { ComponentProps } from 'react';

import { ReasonSheet } from '../../components/ReasonSheet';

const PRESETS = {
  'Not allowed': 'This item can’t be sold on Sorella.',
  Counterfeit: 'This item appears to be counterfeit.',
  Misleading: 'The photos or description are misleading.',
  Offensive: 'This listing contains offensive content.',
  'Off-app payment': 'This listing asks for payment outside Sorella.',
};

type SheetProps = ComponentProps<typeof ReasonSheet>;

interface Props extends Pick<SheetProps, 'isOpen' | 'onClose' | 'onConfirm' | 'isBusy' | 'error'> {
  listingTitle: string;
}

export function TakedownSheet({ listingTitle, ...sheetProps }: Props) {
  return (
    <ReasonSheet
      {...sheetProps}
      title={`Take down “${listingTitle}”?`}
      message="This can’t be undone. The seller sees your reason in her shop and by email. Paid orders carry on."
      presets={PRESETS}
      confirmLabel="Take down listing"
    />
  );
}
