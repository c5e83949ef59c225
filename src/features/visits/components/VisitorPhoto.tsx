import { skipToken } from '@reduxjs/toolkit/query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../shared/components/Avatar';
import IconTile from '../../../shared/components/IconTile';
import { radii } from '../../../shared/theme/tokens';
import { useDownloadPhotoQuery, useGetStoredImageQuery } from '../services/visitsApi';

interface VisitorPhotoProps {
  visit: {
    name: string;
    anonymizedAt?: string | null;
    photoKey: string | null;
    localPhotoId?: string | null;
  };
  size?: number;
  /** On a selected row, whose background is the color of the initials' tile. */
  isSelected?: boolean;
}

const MAX_THUMBNAIL_SIZE = 64;

/** The photo from the device or else the server, and the initials until there is one. */
export default function VisitorPhoto({
  visit: { name, anonymizedAt, photoKey, localPhotoId },
  size = 48,
  isSelected,
}: VisitorPhotoProps) {
  const { t } = useTranslation();
  const isLarge = size > MAX_THUMBNAIL_SIZE;
  const imageId = localPhotoId ?? photoKey;
  const storedImage = useGetStoredImageQuery(imageId ?? skipToken).currentData;
  const isDownloadNeeded = photoKey && !localPhotoId && (isLarge || storedImage === null);
  const downloadedImage = useDownloadPhotoQuery(
    isDownloadNeeded ? { photoKey, size: isLarge ? 'full' : 'thumbnail' } : skipToken,
  ).currentData;

  if (anonymizedAt) return <IconTile icon="privacy" tone="neutral" size={size} />;
  const base64 = downloadedImage ?? storedImage;
  if (!base64) return <Avatar name={name} size={size} fill={isSelected ? 'surface' : undefined} />;
  return (
    <Image
      source={{ uri: `data:image/jpeg;base64,${base64}` }}
      // A thumbnail stands beside the name, which a screen reader would otherwise read twice.
      accessible={isLarge}
      accessibilityLabel={isLarge ? t('visits.photoOf', { name }) : ''}
      // The disk cache is not encrypted.
      cachePolicy="memory"
      recyclingKey={imageId}
      style={{ width: size, height: size, borderRadius: isLarge ? radii.card : radii.control }}
    />
  );
}
