from tests.support.bookings import get_error
from tests.support.notifications import list_pushes


def open_thread(staff, customer_id):
    return staff.put(f"/staff/customers/{customer_id}/chat-thread")


def send_first_message(staff, customer_id):
    thread_id = open_thread(staff, customer_id).json["id"]
    staff.post("/chat/messages", json={"threadId": thread_id, "text": "Bori left her leash"})


def test_customer_who_never_wrote_receives_a_staff_message(staff, owner):
    send_first_message(staff, owner.id)

    [message] = owner.get("/chat/messages").json["items"]
    assert (message["text"], message["isFromStaff"]) == ("Bori left her leash", True)


def test_first_staff_message_is_pushed(staff, owner, outbox):
    send_first_message(staff, owner.id)

    assert len(list_pushes(outbox, owner)) == 1


def test_opening_returns_the_existing_thread(staff, owner):
    thread_id = owner.post("/chat/messages", json={"text": "Hello"}).json["threadId"]

    assert open_thread(staff, owner.id).json["id"] == thread_id


def test_inbox_omits_an_empty_thread(staff, owner):
    open_thread(staff, owner.id)

    assert staff.get("/staff/chat-threads").json["items"] == []


def test_customer_without_a_login_has_no_thread(staff):
    customer = staff.post("/staff/customers", json={"displayName": "Junghee"}).json

    response = open_thread(staff, customer["id"])

    assert get_error(response) == (409, "customer_has_no_login")
