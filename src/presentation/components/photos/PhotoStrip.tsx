import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { radii } from '../../theme';
import { Photo } from '../Photo';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

interface Props {
  urls: string[];
  /** Names the set, as in "Buyer’s photo". */
  label: string;
}

/** Thumbnails that open full screen. */
export function PhotoStrip({ urls, label }: Props) {
  const navigation = useNavigation();
  return (
    <Row gap="sm" isWrapping>
      {urls.map((url, index) => (
        <Touchable
          key={index}
          aria-label={`${label} ${index + 1} of ${urls.length}`}
          onPress={() => navigation.navigate('PhotoViewer', { urls, index })}
        >
          <Photo uri={url} style={styles.photo} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 72, height: 72, borderRadius: radii.thumbnail },
});
