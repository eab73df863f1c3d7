import pytest


@pytest.fixture
def customers(create_user, create_dog):
    create_dog(create_user(display_name="김서연", contact_phone="+821020001234"), name="초코")
    create_dog(create_user(display_name="Emma Park", auth_id="+821020000567"), name="Cookie")
    create_dog(create_user(display_name="연서"), name="Bori", is_virtual=True)


def list_names(staff, search):
    page = staff.get("/staff/customers", query_string={"search": search}).json
    return [customer["displayName"] for customer in page["items"]]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("서연", ["김서연"]),
        ("코", ["김서연"]),
        (" emmapark ", ["Emma Park"]),
        ("ＣＯＯＫ", ["Emma Park"]),
        ("1234", ["김서연"]),
        ("0567", ["Emma Park"]),
        ("０１０-2000 1234", ["김서연"]),
        ("+82 10-2000-0567", ["Emma Park"]),
        ("2000", []),
        ("Bori", []),
        ("%", []),
        ("_", []),
    ],
)
def test_search_matches_guardian_dog_or_last_digits(staff, customers, search, expected_names):
    assert list_names(staff, search) == expected_names


def test_every_substring_of_a_name_finds_it(staff, create_user):
    name = "코코넛🐶\\z"
    create_user(display_name=name)
    substrings = [name[start:end] for end in range(len(name) + 1) for start in range(end)]

    assert [text for text in substrings if list_names(staff, text) != [name]] == []


def test_search_lists_a_customer_once(staff, create_user, create_dog):
    customer = create_user(display_name="Coco's mum")
    create_dog(customer, name="Coco")
    create_dog(customer, name="Cocoa")

    assert list_names(staff, "coco") == ["Coco's mum"]


def test_search_shows_the_sign_in_number_without_a_contact_number(staff, customers):
    (customer,) = staff.get("/staff/customers?search=emma").json["items"]

    assert customer["phone"]["displayNumber"] == "010-2000-0567"


@pytest.mark.parametrize("search", ["", "n"])
def test_pages_list_each_customer_once(staff, create_user, search):
    expected_ids = [staff.id, *(create_user(display_name="Minjun").id for _ in range(2))]
    query = {"search": search, "limit": 2}

    first_page = staff.get("/staff/customers", query_string=query).json
    query["cursor"] = first_page["nextCursor"]
    second_page = staff.get("/staff/customers", query_string=query).json

    listed_ids = [customer["id"] for customer in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(map(str, expected_ids))


def test_search_runs_three_statements(staff, customers, record_statements):
    with record_statements() as statements:
        list_names(staff, "연")

    assert len(statements) == 3


def test_guardian_cannot_search(owner):
    assert owner.get("/staff/customers").status_code == 403
