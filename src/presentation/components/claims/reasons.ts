import type { ClaimReason } from '../../../domain/claimForm';
import type { IconName } from '../Icon';

interface ReasonWording {
  label: string;
  description: string;
  icon: IconName;
  /** Follows "reported" in a timeline. */
  problem: string;
  textPlaceholder: string;
  photoHint: string;
}

export const REASON_WORDING: Record<ClaimReason, ReasonWording> = {
  misrepresented: {
    label: 'Not as described',
    description: 'Different from the listing',
    icon: 'scan-search',
    problem: 'a mismatch',
    textPlaceholder: 'What did the listing say, and what arrived?',
    photoHint: 'Show the whole item, its label and whatever differs from the listing.',
  },
  damaged: {
    label: 'Damaged',
    description: 'Torn, stained or broken',
    icon: 'package-x',
    problem: 'damage',
    textPlaceholder: 'Where is the damage, and how did the parcel look?',
    photoHint: 'Show the damage up close, the whole item and the packaging.',
  },
  defective: {
    label: 'Defective',
    description: 'Doesn’t work as it should',
    icon: 'wrench',
    problem: 'a defect',
    textPlaceholder: 'What should it do, and what happens instead?',
    photoHint: 'Show the faulty part up close, and the whole item.',
  },
};
