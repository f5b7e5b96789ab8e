import { Thumbnail } from "@/components/media/photo-image";
import { EggIllustration } from "@/components/season/egg-illustration";
import type { EggListProps } from "@/components/season/egg-well";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { useCurrentDate } from "@/hooks/use-current-date";
import { formatEggName, formatEggStatus } from "@/utils/season/season-text";

export function EggRows({ eggs, onEggPress }: EggListProps) {
  const currentDate = useCurrentDate();
  return (
    <RowGroup>
      {eggs.map((egg) => {
        const photo = egg.hatchling?.photos[0];
        return (
          <ListRow
            key={egg.index}
            leading={<EggIllustration status={egg.status} width={38} />}
            title={egg.hatchling?.name ?? formatEggName(egg)}
            subtitle={formatEggStatus(egg, currentDate)}
            trailing={photo && <Thumbnail photo={photo} size={50} />}
            onPress={() => onEggPress(egg)}
          />
        );
      })}
    </RowGroup>
  );
}
