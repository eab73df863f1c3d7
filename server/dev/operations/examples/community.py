"""Posts, moderation and chat."""

from dev.operations.definitions import (
    Example,
    ExampleContext,
    PathParameters,
    Values,
    refer_to_result,
)

REPORT = {"reason": "spam"}


def build_owner_thread(context: ExampleContext) -> Values:
    return {"threadId": context.get_result("sendChatMessage")["threadId"]}


def build_stranger_path(context: ExampleContext) -> Values:
    return {"user_id": context.accounts["stranger"].user_id}


PATH_PARAMETERS: PathParameters = {
    "post_id": refer_to_result("createPost"),
    "comment_id": refer_to_result("createComment"),
}

EXAMPLES = {
    "listPosts": Example("owner", query={"board": "community"}),
    "listPosts:friends": Example("owner", query={"board": "friends"}),
    "listPosts:search": Example("owner", query={"board": "community", "search": "산책"}),
    "listPosts:rareSearch": Example("owner", query={"board": "community", "search": "슬개골"}),
    "createPost": Example("owner", {"board": "community", "body": "근처 산책로 추천해 주세요."}),
    "getPost": Example("owner"),
    "updatePost": Example("owner", {"body": "근처 공원 추천해 주세요."}),
    "deletePost": Example("owner"),
    "likePost": Example("stranger"),
    "unlikePost": Example("stranger", requires=("likePost",)),
    "listComments": Example("owner", requires=("createComment",)),
    "createComment": Example("owner", {"body": "고마워요!"}),
    "updateComment": Example("owner", {"body": "정말 고마워요!"}),
    "deleteComment": Example("owner"),
    "reportPost": Example("stranger", REPORT),
    "reportComment": Example("stranger", REPORT),
    "listReportedContent": Example("staff", requires=("reportPost",)),
    "restorePost": Example("staff", requires=("reportPost",)),
    "restoreComment": Example("staff", requires=("reportComment",)),
    "listBlockedUsers": Example("owner", requires=("blockUser",)),
    "blockUser": Example("owner", path=build_stranger_path),
    "unblockUser": Example("owner", path=build_stranger_path, requires=("blockUser",)),
    "listSuspendedUsers": Example("staff"),
    "suspendUser": Example("staff"),
    "liftSuspension": Example("staff", requires=("suspendUser",)),
    "listVisitorDogs": Example("staff"),
    "sendChatMessage": Example("owner", {"topic": "grooming", "text": "미용 예약 되나요?"}),
    "sendChatMessage:reply": Example(
        "staff", lambda context: {**build_owner_thread(context), "text": "네, 가능해요."}
    ),
    "getChatThread": Example("staff", query=build_owner_thread),
    "listChatMessages": Example("staff", query=build_owner_thread),
    "markChatThreadRead": Example("staff", build_owner_thread),
    "listChatThreads": Example("staff"),
}
