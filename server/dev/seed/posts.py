"""Today's Friends, the board and a reports queue."""

from datetime import timedelta
from uuid import UUID

from dev.pictures import insert_dog_picture
from dev.seed.accounts import DemoAccounts
from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.dogs.models import Dog
from sallang.posts.models import Board, Comment, Post, PostLike
from sallang.posts.moderation import report_content
from sallang.posts.service import add_post_images
from sallang.users.models import User

MINUTES_PER_DAY = 24 * 60
COMMENT_INTERVAL = timedelta(minutes=4)

# Customer index, whether staff posted it, age in minutes, scenes, likes, body.
FRIENDS_ROWS = (
    (3, True, 12, (1, 4), 7, "두부는 오늘도 공놀이 삼매경! 간식 시간엔 제일 먼저 달려왔어요."),
    (1, True, 48, (3,), 5, "초코의 첫 물놀이. 처음엔 망설이더니 나오기 싫대요."),
    (0, False, 95, (2,), 9, "산책하다 만난 꽃길에서 한 컷. 표정 좀 보세요."),
    (4, True, MINUTES_PER_DAY, (5,), 11, "호텔 이틀째 호두, 낮잠 자리는 늘 창가예요."),
    (9, False, 2 * MINUTES_PER_DAY, (0,), 6, "Cookie finally learned to bring the ball back!"),
)
# Customer index, age in minutes, scenes, likes, body, comments.
BOARD_ROWS = (
    (
        6,
        35,
        (),
        3,
        "유치원 처음 보내는데 분리불안이 걱정돼요. 다들 적응하는 데 얼마나 걸렸나요?",
        (
            "저희는 일주일쯤 걸렸어요. 놀이방 한 시간부터 시작해 보세요!",
            "쓰던 담요를 같이 보냈더니 훨씬 편안해했어요.",
            "선생님들이 사진을 자주 올려 주셔서 안심되더라고요.",
        ),
    ),
    (
        5,
        190,
        (0, 2, 3),
        8,
        "주말 산책 코스 추천해요. 하천 산책로 끝에 울타리 있는 잔디밭이 생겼어요. "
        "그늘도 많고 물 마실 곳도 있어요.",
        ("좋은 정보 고마워요. 이번 주말에 가 볼게요.", "대형견도 들어갈 수 있나요?"),
    ),
    (
        9,
        420,
        (),
        2,
        "Does anyone know an English-speaking vet nearby? Cookie needs a check-up.",
        (),
    ),
    (10, 1500, (4,), 6, "手作りのさつまいもおやつ、まるが大喜びでした。蒸して乾かすだけです。", ()),
    (11, 3000, (), 4, "比熊多久做一次美容比较合适？豆豆的毛总是打结。", ("我们每个月一次。",)),
)


def insert_post(author: User, age_minutes: int, body: str, **columns: object) -> Post:
    created_at = get_current_time() - timedelta(minutes=age_minutes)
    defaults = {"author_id": author.id, "board": Board.COMMUNITY, "created_at": created_at}
    post = Post(body=body, **defaults | columns)
    db.session.add(post)
    db.session.flush()
    return post


def add_pictures(post: Post, dog: Dog, scene_indexes: tuple[int, ...]) -> None:
    pictures = [insert_dog_picture(post.author_id, dog, index) for index in scene_indexes]
    add_post_images(post.id, [picture.key for picture in pictures])


def add_likes(post: Post, user_ids: list[UUID]) -> None:
    db.session.add_all(PostLike(post_id=post.id, user_id=user_id) for user_id in user_ids)


def add_comments(post: Post, user_ids: list[UUID], bodies: tuple[str, ...]) -> list[Comment]:
    comments = [
        Comment(
            post_id=post.id,
            author_id=user_ids[index],
            body=body,
            created_at=post.created_at + (index + 1) * COMMENT_INTERVAL,
        )
        for index, body in enumerate(bodies)
    ]
    db.session.add_all(comments)
    db.session.flush()
    return comments


def seed_reports(accounts: DemoAccounts, user_ids: list[UUID]) -> None:
    author, _ = accounts.customers[7]
    post = insert_post(author, 260, "강아지 사료 반값 공동구매! 오늘까지만 받아요. 쪽지 주세요.")
    for reporter_id, reason in zip(user_ids, ("spam", "spam", "입금을 요구해요"), strict=False):
        report_content(reporter_id, post, reason)

    question = insert_post(accounts.guardian, 800, "양치를 너무 싫어하는데 좋은 방법 있을까요?")
    bodies = ("거즈부터 천천히 시작해 보세요.", "그런 것도 모르면서 키우세요?")
    _, reported_comment = add_comments(question, [user_ids[0], author.id], bodies)
    report_content(accounts.guardian.id, reported_comment, "abuse")


def seed_friends_posts(accounts: DemoAccounts, user_ids: list[UUID]) -> None:
    for index, is_visitor_post, age_minutes, scenes, like_count, body in FRIENDS_ROWS:
        owner, dog = accounts.customers[index]
        author = accounts.staff if is_visitor_post else owner
        post = insert_post(
            author,
            age_minutes,
            body,
            board=Board.FRIENDS,
            dog_id=dog.id,
            is_visitor_post=is_visitor_post,
        )
        add_pictures(post, dog, scenes)
        add_likes(post, user_ids[:like_count])
        if is_visitor_post:
            add_comments(post, [owner.id], ("예쁘게 찍어 주셔서 고마워요!",))


def seed_board_posts(accounts: DemoAccounts, user_ids: list[UUID]) -> None:
    for index, age_minutes, scenes, like_count, body, comments in BOARD_ROWS:
        author, dog = accounts.customers[index]
        post = insert_post(author, age_minutes, body)
        add_pictures(post, dog, scenes)
        add_likes(post, user_ids[:like_count])
        add_comments(post, user_ids, comments)


def seed_posts(accounts: DemoAccounts) -> None:
    user_ids = [user.id for user, _ in accounts.customers]
    seed_friends_posts(accounts, user_ids)
    seed_board_posts(accounts, user_ids)
    seed_reports(accounts, user_ids)
