import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ILLUSTRATIONS } from '@/constants/illustrations';
import { radius } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/theme/useReducedMotion';

import { DrinkTile } from './DrinkTile';

const FADE_DURATION_MS = 200;

interface DrinkImageProps {
  imageUrl?: string;
  tileColor?: string;
  size: number;
  hasTile?: boolean;
  isGreyed?: boolean;
}

export function DrinkImage({
  imageUrl,
  tileColor,
  size,
  hasTile = true,
  isGreyed,
}: DrinkImageProps) {
  const isReducedMotion = useReducedMotion();
  // A URL, not a flag: a recycled list row receives another item's image.
  const [failedUrl, setFailedUrl] = useState<string>();
  const hasImage = Boolean(imageUrl) && imageUrl !== failedUrl;

  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size }, isGreyed && styles.greyed]}
    >
      {hasTile && <DrinkTile tileColor={tileColor} isGreyed={isGreyed} />}
      <Image
        source={hasImage ? { uri: imageUrl } : ILLUSTRATIONS.fruitGroup}
        recyclingKey={imageUrl}
        contentFit="contain"
        cachePolicy="memory-disk"
        transition={isReducedMotion ? 0 : FADE_DURATION_MS}
        onError={() => setFailedUrl(imageUrl)}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  // iOS has no grayscale filter; there the grey tile and the opacity show the state.
  greyed: { opacity: 0.55, filter: 'grayscale(1)' },
  image: { width: '94%', height: '94%' },
});
