"""Each entity's response has the field names of the data model."""

import pytest

from dev.booking_factories import insert_booking
from tests.support.media import upload_media

FIELD_NAMES_BY_SCHEMA = {
    "UserResponse": "id authId displayName role locale boneBalance createdAt",
    "DogDetail": """id name breed sizeClass weightKg birthDate sex neutered photoUrl isVirtual
        hunger joy lastCareAt""",
    "FamilyMember": "dogId userId role",
    "FamilyInvite": "code dogIds expiresAt",
    "BookingResponse": """id dogId userId service startAt endAt estimateKrw voucherId note status
        updatedAt""",
    "PriceRuleResponse": "service sizeClass unit baseKrw breedSurchargeKrw breedGroupId",
    "MediaItem": "id dogId bookingId uploaderId kind durationSec createdAt",
    "DiaryEntryResponse": "id dogId type date title valueKg clinic nextDueDate memo",
    "ReminderResponse": "id dogId kind label times days enabled",
    "StampCardResponse": "dateKst",
    "VoucherResponse": "id userId service status issuedAt expiresAt",
    "MeadowDecoration": "id name costBones",
    "DecorationPosition": "x y",
    "PostResponse": "id authorId board dogId body imageKeys likeCount hidden createdAt",
    "CommentResponse": "id postId authorId body createdAt",
    "ReportResponse": "id postId reporterId reason",
    "ChatThreadResponse": "id userId topic lastMessageAt unreadUser unreadStaff",
    "ChatMessageResponse": "id threadId senderId text imageKey sentAt",
    "ShopItemResponse": "id name imageUrl priceKrw linkUrl sort visible",
    "VenueResponse": "hours playroomHours contacts socialHandle",
}


@pytest.mark.parametrize("schema_name", FIELD_NAMES_BY_SCHEMA)
def test_response_schema_requires_the_entity_fields(client, schema_name):
    schema = client.get("/openapi.json").json["components"]["schemas"][schema_name]

    assert set(FIELD_NAMES_BY_SCHEMA[schema_name].split()) <= set(schema["required"])


def test_media_names_its_booking_and_uploader(staff, dog, commit):
    booking = commit(insert_booking, dog.id, "checked_in")

    item = upload_media(staff, [dog])

    assert (item["bookingId"], item["uploaderId"]) == (str(booking.id), str(staff.id))


def test_post_names_its_author_and_dog(owner, dog):
    body = {"board": "friends", "body": "First visit", "dogId": str(dog.id)}

    post = owner.post("/posts", json=body).json

    assert (post["authorId"], post["dogId"]) == (str(owner.id), str(dog.id))
