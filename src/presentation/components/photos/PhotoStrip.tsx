import { useNavigation } from '@react-navigation/native';

import { radii } from '../../theme';
import { Photo } from '../Photo';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

interface Props {
  urls: string[];
  /** Names the set, as in "Buyer’s photo". */
  label: string;
  size?: number;
}

/** Thumbnails that open full screen. */
export function PhotoStrip({ urls, label, size = 72 }: Props) {
  const navigation = useNavigation();
  return (
    <Row gap="sm" isWrapping>
      {urls.map((url, index) => (
        <Touchable
          key={index}
          aria-label={`${label} ${index + 1} of ${urls.length}`}
          onPress={() => navigation.navigate('PhotoViewer', { urls, index })}
        >
          <Photo uri={url} style={{ width: size, height: size, borderRadius: radii.thumbnail }} />
        </Touchable>
      ))}
    </Row>
  );
}
