import RollCallBanner from '../../rollCall/components/RollCallBanner';
import ReadOnlyBanner from '../../subscription/components/ReadOnlyBanner';
import SyncBanner from '../../sync/components/SyncBanner';

/** What every screen says about the organization and the device. */
export default function StatusBanners() {
  return (
    <>
      <RollCallBanner />
      <ReadOnlyBanner />
      <SyncBanner />
    </>
  );
}
