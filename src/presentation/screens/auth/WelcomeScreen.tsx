import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { BenefitList } from './Benefits';
import { BrandScreen } from './BrandScreen';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  return (
    <BrandScreen>
      <Text variant="title" role="heading">
        New, pre-loved and handmade
      </Text>
      <BenefitList />
      <Column gap="sm">
        <Button
          label="Create account"
          onPress={() => navigation.navigate('SignIn', { mode: 'createAccount' })}
        />
        <Button
          label="Sign in"
          variant="secondary"
          onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
        />
      </Column>
    </BrandScreen>
  );
}
