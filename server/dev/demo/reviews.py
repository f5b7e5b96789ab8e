"""Reviews of the demo breeders. The demo keeper has not reviewed Fern Hollow, and Velvet Tail has no review."""

from datetime import timedelta
from typing import NamedTuple

from dev.demo.context import DemoContext


class DemoReview(NamedTuple):
    author_key: str
    age_days: int
    stars: int
    text: str


# Oldest first, because the list order follows the order of creation.
REVIEWS_BY_BREEDER = {
    "fern": (
        DemoReview("ember", 290, 5, "Shared an expo table with Nora. She talked two people out of buying that day."),
        DemoReview("dune", 214, 5, "I see a lot of cresties at the clinic. Hers have the best body condition."),
        DemoReview("stone", 150, 5, "Honest about a small tail kink that I would never have noticed."),
        DemoReview("canopy", 121, 5, "Bought a female for my own project. Three generations of records, with photos."),
        DemoReview(
            "sam",
            64,
            4,
            "Lovely harlequin, just as pictured. Shipping slipped two weeks because of the cold. The right call, but "
            "I had to ask for the new date.",
        ),
        DemoReview("ruth", 37, 5, "My third gecko from Fern Hollow. Calm from day one, and ate on the first night."),
        DemoReview(
            "jonah",
            18,
            5,
            "First reptile, about forty questions. Nora answered all of them and had me move my thermometer before "
            "she would set a pickup date.",
        ),
        DemoReview(
            "aiko",
            5,
            5,
            "Our Lilly White came with weekly weights back to the day she hatched. Fired up, she is even better than "
            "the photos.",
        ),
    ),
    "ember": (
        DemoReview("dune", 240, 5, "The hets proved out exactly as listed. Marcus knows his lines."),
        DemoReview("ruth", 133, 3, "Healthy, beautiful animal, but replies took four or five days each time."),
        DemoReview("keeper", 71, 5, "I assumed the photos were saturated. They are not. He really is that orange."),
        DemoReview("jonah", 42, 5, "Packed with great care, and warm and alert on arrival."),
        DemoReview("sam", 12, 5, "The payment plan was easy, and I got a photo after every shed while I waited."),
    ),
    "dune": (
        DemoReview("aiko", 160, 5, "Priya showed my son how to hold her and sent us home with a vet’s checklist."),
        DemoReview("sam", 88, 4, "Wonderfully tame Mack Snow. I wish they shipped: it is a long drive from Bend."),
        DemoReview("velvet", 23, 5, "The only breeder who has ever handed me a test result without being asked."),
    ),
    "canopy": (
        DemoReview("ruth", 190, 4, "Sweet little dalmatian, jumpier than described. She settled after a month."),
        DemoReview("fern", 104, 5, "Theo’s enclosures put mine to shame, and it shows in his animals."),
        DemoReview("jonah", 58, 2, "Pickup was moved twice, once when I was already on the road. The gecko is fine."),
        DemoReview("keeper", 9, 5, "Eleven spots when I got him, thirty now. The pothos cutting is thriving too."),
    ),
    "stone": (
        DemoReview("aiko", 96, 5, "Hana let me meet both parents and take my time. The red has only deepened."),
        DemoReview("ruth", 27, 5, "Sold as unsexed with a guess of female, and the guess was right. A superb eater."),
    ),
}


def seed_reviews(context: DemoContext) -> None:
    for breeder_key, reviews in REVIEWS_BY_BREEDER.items():
        path = f"/breeders/{context.users[breeder_key].get_account()['slug']}/review"
        for review in reviews:
            author = context.users[review.author_key]
            with context.rewind_clock(timedelta(days=review.age_days)):
                author.send_request("PUT", path, json={"stars": review.stars, "text": review.text})
