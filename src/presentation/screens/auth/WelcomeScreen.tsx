import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { BenefitList } from './Benefits';
import { BrandScreen } from './BrandScreen';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const actions = (
    <>
      <Button
        label="Create account"
        onPress={() => navigation.navigate('SignIn', { mode: 'createAccount' })}
      />
      <Button
        label="Sign in"
        variant="secondary"
        onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
      />
    </>
  );
  return (
    <BrandScreen actions={actions}>
      <Text variant="title" role="heading">
        New, pre-loved and handmade
      </Text>
      <View style={styles.benefits}>
        <BenefitList />
      </View>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({ benefits: { marginBottom: spacing.sm } });
