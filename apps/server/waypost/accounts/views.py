from apiflask import APIBlueprint, EmptySchema

from waypost.accounts.commands import COMMANDS
from waypost.accounts.deletion import delete_user
from waypost.auth.sessions import get_current_session, require_session

blueprint = APIBlueprint("accounts", __name__, cli_group="accounts")
blueprint.cli.help = "Disable or restore an abusive link, page or account."
for command in COMMANDS:
    blueprint.cli.add_command(command)


@blueprint.delete("/api/account")
@require_session
@blueprint.output(EmptySchema, status_code=204)
def delete_account() -> str:
    """Delete the account with all of its records and files, and revoke its tokens."""
    delete_user(get_current_session().user)
    return ""
