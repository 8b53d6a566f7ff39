import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { photoFiles } from '../../services/photos/photoFiles';
import type { Size } from '../../services/photos/photoStore';
import { thumbnailAddress } from '../../services/photos/thumbnails';

interface PhotoImageProps {
  uri: string;
  isFullSize?: boolean;
  /** Shown when the file is gone or cannot be read. */
  placeholder: ReactNode;
  /** Told the photo's size in pixels, once it is shown. */
  onSize?(size: Size): void;
}

/** A stored photo, filling its parent. */
export function PhotoImage({ uri, isFullSize, placeholder, onSize }: PhotoImageProps) {
  const [found, setFound] = useState<{ uri: string; address: string | null }>();
  useEffect(() => {
    let isWanted = true;
    void (isFullSize ? photoFiles.addressOf(uri) : thumbnailAddress(uri))
      .catch(() => null)
      .then((address) => isWanted && setFound({ uri, address }));
    return () => {
      isWanted = false;
    };
  }, [uri, isFullSize]);

  if (found?.uri !== uri) return null;
  const { address } = found;
  if (!address) return placeholder;
  return (
    <Image
      source={{ uri: address }}
      resizeMode={isFullSize ? 'contain' : 'cover'}
      onLoad={onSize && (() => Image.getSize(address, (width, height) => onSize({ width, height })))}
      onError={() => setFound({ uri, address: null })}
      style={isFullSize ? styles.detailed : StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  // A phone decodes a picture at the size of its view. One twice as large keeps the detail for zooming.
  detailed: {
    position: 'absolute',
    left: '-50%',
    top: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
