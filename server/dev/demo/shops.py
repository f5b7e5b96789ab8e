"""The magazine pages of the demo breeders. Velvet Tail has no cover."""

from dataclasses import dataclass

from dev.demo.context import DemoContext


@dataclass(frozen=True)
class DemoShop:
    cover_image: str | None
    story_paragraphs: tuple[str, ...]
    policy_paragraphs: tuple[str, ...]
    links: tuple[str, ...] = ()
    offers_shipping: bool = True


SHOPS = {
    "fern": DemoShop(
        cover_image="cover-4",
        story_paragraphs=(
            "It began with one rescued crestie and a spare bookshelf. Today we hatch about forty a year, and each one "
            "eats well before it leaves.",
            "That first gecko was Biscuit, tailless and underweight, handed over in a deli cup when a neighbor moved "
            "away. Nursing her back taught me to weigh every week and write everything down. Eleven years later she "
            "still has the best tank in the house, and I still write everything down.",
            "We work with Lilly Whites, harlequins and a small axanthic project. Structure comes before color: wide "
            "heads, full crests, calm animals. Our females rest every winter, and we never pair two Lilly Whites.",
            "If this is your first gecko, tell me. I would much rather spend an evening on photos of your enclosure "
            "than make a quick sale.",
        ),
        policy_paragraphs=(
            "Geckos leave at 8 grams or more, with their hatch date, parents and feeding notes. A 25% deposit holds "
            "one for 30 days.",
            "We ship overnight on Tuesdays, when it is between 45 and 80 °F at both ends. Live arrival and the first "
            "14 days of health are guaranteed.",
            "If your life changes, we will always take a Fern Hollow gecko back.",
        ),
        links=("https://fernhollow.example", "https://photos.example/fernhollow"),
    ),
    "ember": DemoShop(
        cover_image="cover-1",
        story_paragraphs=(
            "Nine generations ago I held back the one hatchling with a smudge of orange at the base of her tail. "
            "Every tangerine in this room descends from her.",
            "I glazed pottery for twenty years, and line breeding asks for the same temperament: change one thing, "
            "wait for months, open the kiln. Every third season I bring in unrelated blood and accept a paler year.",
            "Photos are taken by a north window and never edited. If an animal might carry Tremper, the listing says "
            "how likely that is.",
        ),
        policy_paragraphs=(
            "Leopard geckos go home at 20 grams, eating dubia roaches and mealworms. Live arrival is guaranteed when "
            "the parcel is held at the carrier’s hub.",
            "Payment plans run for up to 60 days. Sex is guaranteed from six months of age.",
        ),
        links=("https://emberscale.example", "https://video.example/@emberscale"),
    ),
    "dune": DemoShop(
        cover_image="cover-3",
        story_paragraphs=(
            "By day I am a veterinary nurse, so I meet the leopard geckos whose first year went wrong. North Dune is "
            "my attempt to get that year right.",
            "Three pairs live in deep, diggable enclosures with low UVB. Their Mack Snows hatch in black and white, "
            "and grow up being handled by two careful children and watched by one indifferent cat.",
        ),
        policy_paragraphs=(
            "Pickup only, on weekends. Bring a photo of the finished enclosure. Every gecko comes with a recent fecal "
            "test result and a week of feeders.",
        ),
        links=("https://northdune.example",),
        offers_shipping=False,
    ),
    "canopy": DemoShop(
        cover_image="cover-2",
        story_paragraphs=(
            "The plants came first. I built terrariums for years before a friend pointed out that they looked as if "
            "somebody should live there.",
            "Now fourteen cresties do, most of them dalmatians. Spots keep arriving for two years, so ask me for "
            "photos of the parents at the same age. Every gecko leaves with a cutting from the tank it grew up in.",
        ),
        policy_paragraphs=(
            "I meet buyers anywhere between Vancouver and Portland, and ship from April to October. Health is "
            "guaranteed for 7 days. Tails are not: cresties drop them, and do fine without.",
        ),
        links=("https://photos.example/canopycresties",),
    ),
    "stone": DemoShop(
        cover_image="gargoyle-reticulated-2",
        story_paragraphs=(
            "Gargoyles look like a piece of lichen that has taken offense. I saw one at an expo in 2019, and have "
            "kept nothing else since.",
            "Ours live in a converted apple store that stays cool all summer. Hatchlings are housed alone from their "
            "first day, and I hold them until their red has come in, so that you can see what you are getting.",
        ),
        policy_paragraphs=(
            "Farm pickup by appointment, or overnight shipping in mild weather. Animals under 20 grams are sold as "
            "unsexed, however sure I feel.",
        ),
        links=("https://stoneandmoss.example",),
    ),
    "velvet": DemoShop(
        cover_image=None,
        story_paragraphs=(
            "Fat-tailed geckos are the leopard gecko’s quiet cousins, and too many are still taken from the wild. "
            "Every one of ours hatched in Salem, in what used to be my father’s darkroom.",
            "This is our second season. We are small, we answer every message, and we are happy to talk about humid "
            "hides for longer than you planned.",
        ),
        policy_paragraphs=("Pickup in Salem. I hold a gecko for a week without a deposit.",),
        offers_shipping=False,
    ),
}


def seed_shops(context: DemoContext) -> None:
    for key, shop in SHOPS.items():
        breeder = context.users[key]
        body = {
            "coverUrl": shop.cover_image and breeder.upload_image(shop.cover_image),
            "story": "\n\n".join(shop.story_paragraphs),
            "policy": "\n\n".join(shop.policy_paragraphs),
            "offersPickup": True,
            "offersShipping": shop.offers_shipping,
            "links": shop.links,
        }
        breeder.send_request("PATCH", "/me", json=body)
