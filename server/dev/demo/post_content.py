"""What dev.demo.posts creates, newest first. User keys are those of dev.demo.users."""

from collections.abc import Sequence
from dataclasses import dataclass

from lamella.posts.models import PostKind


@dataclass(frozen=True)
class DemoArticle:
    # articles/<file_stem>.md holds the title, a summary paragraph and the body.
    file_stem: str
    image_name: str
    age_hours: float
    kind: PostKind = PostKind.STORY
    breeder_key: str | None = None


@dataclass(frozen=True)
class DemoPost:
    author_key: str
    body: str
    age_hours: float
    like_count: int = 0
    image_names: Sequence[str] = ()
    # (user key, text)
    comments: Sequence[tuple[str, str]] = ()
    # (user key, reason, details)
    reports: Sequence[tuple[str, str, str]] = ()


ARTICLES = [
    DemoArticle("firing-up", "crested-red-phantom-2", age_hours=0),
    DemoArticle("ember-list", "leopard-super-hypo-tangerine-2", age_hours=24, breeder_key="ember"),
    DemoArticle("incubation", "story-eggs", age_hours=24.1),
    DemoArticle("rediscovery", "crested-flame-2", age_hours=48),
    DemoArticle("fern-visit", "crested-lilly-white-2", age_hours=72, breeder_key="fern"),
    DemoArticle("toe-pads", "crested-tricolor-2", age_hours=120),
    DemoArticle("eyelids", "gargoyle-reticulated-2", age_hours=144),
    DemoArticle("first-week", "cover-4", age_hours=150, kind=PostKind.COLUMN),
    DemoArticle("heat", "leopard-bold-stripe-2", age_hours=300, kind=PostKind.COLUMN),
    DemoArticle("humidity", "cover-2", age_hours=450, kind=PostKind.COLUMN),
    DemoArticle("feeding", "crested-pinstripe-2", age_hours=600, kind=PostKind.COLUMN),
    DemoArticle("shedding", "leopard-blizzard-2", age_hours=750, kind=PostKind.COLUMN),
]

LOUNGE_POSTS = [
    DemoPost(
        "keeper",
        "Swapped paper towel for a moss box and the stuck shed on her toes was gone in one cycle.",
        age_hours=2,
        like_count=11,
        image_names=["leopard-high-yellow-2", "leopard-high-yellow-1", "story-foliage"],
        comments=[
            ("dune", "That’s the fix nine times out of ten. Keep it damp, never dripping."),
            ("jonah", "Which moss did you use? Mine dries out in a day."),
            ("keeper", "Plain sphagnum, in a tub with the door cut into the lid. It lasts most of a week."),
        ],
    ),
    DemoPost(
        "ember",
        "First holdback of the season is coloring up.",
        age_hours=5,
        like_count=6,
        image_names=["leopard-super-hypo-tangerine-1"],
        comments=[("sam", "That orange is unreal. Any siblings available?"), ("ember", "A few, on my page now.")],
    ),
    DemoPost(
        "jonah",
        "Day four with my first crestie and the food dish looks untouched. How long did yours take to start eating?",
        age_hours=8,
        like_count=3,
        comments=[
            ("fern", "Often a week. Smooth the food flat at night and look for tiny lick marks in the morning."),
            ("ruth", "Mine took nine days. If you’re finding droppings, he’s eating."),
            ("aiko", "Try the dish on a ledge up high. Mine ignores anything on the floor."),
            ("jonah", "Just looked with a flashlight. Lick marks! Thank you all."),
        ],
    ),
    DemoPost(
        "canopy",
        "Weigh-in day. Everyone gained, and only one of them jumped on my face.",
        age_hours=21,
        like_count=12,
        image_names=["crested-dalmatian-2", "crested-axanthic-2", "crested-cappuccino-2", "crested-flame-1"],
        comments=[("aiko", "The gray one looks like it has regrets.")],
    ),
    DemoPost(
        "dune",
        "Day 54, and look who was waiting in the incubator. Three grams of pure attitude.",
        age_hours=30,
        like_count=10,
        image_names=["story-hatchling"],
        comments=[("keeper", "Do the bands stay?"), ("dune", "They break up into spots over the first year.")],
    ),
    DemoPost(
        "sam",
        "Money-saving tip: skip the thermostat and just unplug the heat mat when it feels warm.",
        age_hours=44,
        comments=[("stone", "Please don’t. A mat can burn a gecko long before you notice.")],
        reports=[
            ("ruth", "animal_welfare", "A beginner who follows this could burn their gecko."),
            ("fern", "animal_welfare", ""),
            ("aiko", "misleading", ""),
        ],
    ),
    DemoPost(
        "velvet",
        "Fat-tails don’t get enough love in here, so meet Apricot and Mocha.",
        age_hours=53,
        like_count=9,
        image_names=["fat-tailed-amelanistic-2", "fat-tailed-normal-2"],
        comments=[("ruth", "Those eyes. I was not planning on another enclosure.")],
    ),
    DemoPost(
        "ruth",
        "Biscuit turns fourteen today. Same hide, same stare, same opinion of mealworms.",
        age_hours=76,
        like_count=12,
        image_names=["leopard-normal-2"],
        comments=[("ember", "Fourteen years of good care. Happy hatch day, Biscuit.")],
    ),
    DemoPost(
        "stone",
        "Clearing out the shed: six used glass tanks, first come, first served. Message me!",
        age_hours=98,
        like_count=2,
        reports=[("jonah", "spam", "Are equipment ads allowed in the Lounge?")],
    ),
]
