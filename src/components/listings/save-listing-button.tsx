import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale, spacingScale } from "@/constants/layout";
import { useSavedListingToggle } from "@/hooks/listings/use-saved-listings";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";

interface SaveListingButtonProps {
  listingId: string;
  /** A smaller heart that positions itself in the top corner of a card. */
  isOnCard?: boolean;
}

export function SaveListingButton({ listingId, isOnCard }: SaveListingButtonProps) {
  const styles = useStyles();
  const { isSaved, toggleSaved } = useSavedListingToggle(listingId);
  const label = t(isSaved ? "listings.saved.remove" : "listings.saved.add");
  const icon = isSaved ? "heart" : "heart-outline";
  const color = isSaved ? "destructive" : "foreground";

  if (!isOnCard) return <IconButton icon={icon} color={color} label={label} onPress={toggleSaved} />;
  return (
    <Touchable aria-label={label} onPress={toggleSaved} style={styles.touchTarget}>
      <View style={styles.circle}>
        <Icon name={icon} size={17} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: { position: "absolute", top: 0, right: 0, padding: spacingScale.sm },
  circle: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radiusScale.full,
    backgroundColor: colors.card,
  },
}));
