import { useMe } from '../../../data/queries/me';
import { VerificationForm } from './VerificationForm';
import { VerificationProgress } from './VerificationProgress';

export function VerificationScreen() {
  const { verification } = useMe();
  return verification === 'none' || verification === 'rejected' ? (
    <VerificationForm />
  ) : (
    <VerificationProgress />
  );
}
