def post_entry(user, dog, **fields):
    return user.post(f"/dogs/{dog.id}/diary-entries", json={"date": "2027-03-01", **fields})


def add_weight(user, dog, date, value_kg):
    return post_entry(user, dog, type="weight", date=date, valueKg=value_kg).json


def add_vaccination(user, dog, vaccine, next_due_date, date="2026-03-01"):
    fields = {"vaccine": vaccine, "date": date, "nextDueDate": next_due_date}
    return post_entry(user, dog, type="vaccine", **fields).json


def list_entries(user, dog):
    return user.get(f"/dogs/{dog.id}/diary-entries").json["items"]


def build_reminder(**fields):
    days = [1, 2, 3, 4, 5, 6, 7]
    return {"kind": "medicine", "label": "Ear drops", "times": ["13:00"], "days": days, **fields}


def post_reminder(user, dog, **fields):
    return user.post(f"/dogs/{dog.id}/reminders", json=build_reminder(**fields))
