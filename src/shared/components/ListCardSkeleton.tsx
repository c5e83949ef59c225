import Card from './Card';
import ListSkeleton from './ListSkeleton';

/** For a list that draws its own card. */
export default function ListCardSkeleton({ rowCount }: { rowCount?: number }) {
  return (
    <Card isFlush>
      <ListSkeleton rowCount={rowCount} />
    </Card>
  );
}
