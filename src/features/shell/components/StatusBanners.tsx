import ReadOnlyBanner from '../../subscription/components/ReadOnlyBanner';
import SyncBanner from '../../sync/components/SyncBanner';

/** What every screen says about the organization and the device. */
export default function StatusBanners() {
  return (
    <>
      <ReadOnlyBanner />
      <SyncBanner />
    </>
  );
}
