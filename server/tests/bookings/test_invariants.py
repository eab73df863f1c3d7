"""Random sequences of API calls, after each of which the stored data must be consistent."""

from collections import Counter
from datetime import timedelta

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import func, select

from dev.reward_factories import insert_voucher
from sallang.bookings.models import Booking, BookingEvent
from sallang.bookings.tasks import reject_stale_requests
from sallang.core.clock import to_venue_date
from sallang.core.database import db
from sallang.rewards.models import BoneTransaction, Voucher
from sallang.users.models import User, UserRole
from tests.support.bookings import build_period, post_action, post_booking, set_capacity

CAPACITY = 2
DOG_COUNT = 3
SERVICES = ("playroom", "daycare", "hotel")
ACTIVE_STATUSES = ("requested", "confirmed", "checked_in")
STAY_ACTIONS = ("confirm", "check-in", "check-out", "undo-check-out", "check-out")
ACTIONS = ("confirm", "reject", "cancel", "check-in", "undo-check-in", "undo-check-out")

days = st.sampled_from([4, 5, 3])
lengths = st.integers(1, 2)
indexes = st.integers(0, 20)


def build_times(service, day, length):
    if service == "playroom":
        return f"03-0{day}T14:00", f"03-0{day}T{14 + length}:00"
    last_day = day + length if service == "hotel" else day + length - 1
    return f"03-0{day}T12:00", f"03-0{last_day}T18:00"


def list_held_units(booking):
    """Written independently of the application's own counting."""
    if booking.service == "playroom":
        hour_count = (booking.end_at - booking.start_at) // timedelta(hours=1)
        return [booking.start_at + timedelta(hours=offset) for offset in range(hour_count)]
    first_date = to_venue_date(booking.start_at)
    night_count = (to_venue_date(booking.end_at) - first_date).days
    date_count = night_count if booking.service == "hotel" else night_count + 1
    return [first_date + timedelta(days=offset) for offset in range(date_count)]


class BookingMachine(RuleBasedStateMachine):
    def __init__(self, commit, clock, create_user, create_dog):
        super().__init__()
        self.commit = commit
        self.clock = clock
        self.staff = create_user(role=UserRole.STAFF)
        self.owner = create_user()
        self.dogs = [create_dog(self.owner) for _ in range(DOG_COUNT)]
        self.voucher_ids = {
            service: commit(insert_voucher, self.owner.id, service.replace("playroom", "cafe")).id
            for service in SERVICES
        }
        self.bookings = []
        self.stamp_count = 0
        self.day = 1
        for service in SERVICES:
            commit(set_capacity, service, CAPACITY)
            # Start with one free unit of capacity, so that short runs reach the limit.
            period = build_times(service, day=4, length=2)
            self.record_response(post_booking(self.owner, create_dog(self.owner), service, *period))

    def load_rows(self, statement):
        return self.commit(lambda: db.session.scalars(statement).all())

    def record_response(self, response):
        assert response.status_code in (200, 201, 409, 422), response.json
        self.bookings = self.load_rows(
            select(Booking).order_by(Booking.start_at, Booking.service, Booking.status)
        )

    def get_booking(self, index):
        return self.bookings[index % len(self.bookings)]

    def send_action(self, client, booking, action, **body):
        self.record_response(post_action(client, {"id": booking.id}, action, **body))

    @rule(
        service=st.sampled_from(SERVICES),
        dog_index=st.integers(0, DOG_COUNT - 2),
        dog_count=st.integers(1, 2),
        day=days,
        length=lengths,
        uses_voucher=st.booleans(),
    )
    def request_bookings(self, service, dog_index, dog_count, day, length, uses_voucher):
        dog, *additional_dogs = self.dogs[dog_index : dog_index + dog_count]
        response = post_booking(
            self.owner,
            dog,
            service,
            *build_times(service, day, length),
            additionalDogIds=[additional_dog.id for additional_dog in additional_dogs],
            voucherId=self.voucher_ids[service] if uses_voucher else None,
        )
        self.record_response(response)

    @rule(index=indexes, step_count=st.sampled_from([5, 3, 2, 1]))
    def advance_booking(self, index, step_count):
        booking = self.get_booking(index)
        for action in STAY_ACTIONS[:step_count]:
            self.send_action(self.staff, booking, action)

    @rule(index=indexes, action=st.sampled_from(ACTIONS), returns_voucher=st.booleans())
    def act_as_staff(self, index, action, returns_voucher):
        booking = self.get_booking(index)
        self.send_action(self.staff, booking, action, reason="Test", returnVoucher=returns_voucher)

    @rule(index=indexes)
    def cancel_as_owner(self, index):
        self.send_action(self.owner, self.get_booking(index), "cancel")

    @rule(index=indexes, day=days, length=lengths)
    def reschedule_booking(self, index, day, length):
        booking = self.get_booking(index)
        period = build_period(*build_times(booking.service, day, length))
        self.send_action(self.staff, booking, "reschedule", **period)

    @precondition(lambda self: self.day < 7)
    @rule()
    def stamp_on_the_next_day(self):
        self.day += 1
        self.clock.freeze_time(f"2027-03-0{self.day}T09:00:00+09:00")
        reject_stale_requests()
        self.record_response(self.owner.post("/stamps"))
        self.stamp_count += 1

    @invariant()
    def check_capacity(self):
        held_counts = Counter(
            (booking.service, unit)
            for booking in self.bookings
            if booking.status in ACTIVE_STATUSES
            for unit in list_held_units(booking)
        )
        assert max(held_counts.values(), default=0) <= CAPACITY

    @invariant()
    def check_vouchers(self):
        for voucher in self.load_rows(select(Voucher)):
            statuses = [item.status for item in self.bookings if item.voucher_id == voucher.id]
            expected_status = {(): "active", ("requested",): "reserved"}.get(
                tuple(statuses), "used"
            )
            assert len(statuses) <= 1
            assert voucher.status == expected_status

    @invariant()
    def check_discounts(self):
        for booking in self.bookings:
            line_kinds = [line["kind"] for line in booking.calculated_estimate["lines"]]
            if booking.status not in ("cancelled", "rejected"):
                assert ("voucher" in line_kinds) == (booking.voucher_id is not None)

    @invariant()
    def check_ledger(self):
        (balance,) = self.load_rows(select(User.bone_balance).where(User.id == self.owner.id))
        amounts = self.load_rows(select(BoneTransaction.amount))
        (stay_count,) = self.load_rows(
            select(func.count(Booking.id.distinct()))
            .join(BookingEvent)
            .where(BookingEvent.type == "checked_out", Booking.service != "playroom")
        )
        assert balance == sum(amounts) == 50 * stay_count + 10 * self.stamp_count


def test_capacity_vouchers_and_ledger_stay_consistent(
    reset_state, commit, clock, create_user, create_dog
):
    def create_machine():
        reset_state()
        return BookingMachine(commit, clock, create_user, create_dog)

    run_state_machine_as_test(
        create_machine, settings=settings(max_examples=15, stateful_step_count=20)
    )
