from uuid import UUID

from flask import Blueprint

from sallang.account_deletion import service, web_page
from sallang.users.access import get_current_user, staff_endpoint, user_endpoint
from sallang.users.service import get_user

blueprint = Blueprint("account_deletion", __name__)
blueprint.register_blueprint(web_page.blueprint)


# The response cannot be stored, because its row would belong to the deleted user.
@blueprint.delete("/me")
@user_endpoint(stores_response=False)
def delete_account() -> None:
    """Refused with `dog_checked_in` or `last_admin`."""
    service.delete_user(get_current_user().id)


@blueprint.delete("/staff/customers/<uuid:customer_id>")
@staff_endpoint()
def delete_customer(customer_id: UUID) -> None:
    """Delete a customer that staff added. Refused with `customer_has_login` for anyone else."""
    service.delete_customer_without_login(get_user(customer_id))
