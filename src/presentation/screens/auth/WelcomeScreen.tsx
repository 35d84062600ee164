import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { BenefitList } from './Benefits';
import { BrandScreen } from './BrandScreen';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  return (
    <BrandScreen>
      <Text variant="title" role="heading">
        New, pre-loved and handmade
      </Text>
      <BenefitList />
      <Column gap="sm" style={styles.buttons}>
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

const styles = StyleSheet.create({ buttons: { marginTop: spacing.sm } });
