import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { photoFiles } from '../../services/photos/photoFiles';
import { thumbnailAddress } from '../../services/photos/thumbnails';

interface PhotoImageProps {
  uri: string;
  isFullSize?: boolean;
  /** Shown when the file is gone or cannot be read. */
  placeholder: ReactNode;
}

/** A stored photo, filling its parent. */
export function PhotoImage({ uri, isFullSize, placeholder }: PhotoImageProps) {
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
  if (!found.address) return placeholder;
  return (
    <Image
      source={{ uri: found.address }}
      resizeMode={isFullSize ? 'contain' : 'cover'}
      onError={() => setFound({ uri, address: null })}
      style={StyleSheet.absoluteFill}
    />
  );
}
