"""A dry run of the redirect decision, for a visitor that the owner describes."""

import random

from waypost.extensions import db
from waypost.links.models import Link
from waypost.links.schemas import SimulatedRedirect, SimulatedVisitor, SimulationResult
from waypost.redirects.decision import Notice, NoticeKind, decide_outcome
from waypost.redirects.snapshot_loading import load_snapshot
from waypost.redirects.visitor import Visitor
from waypost.runtime import get_current_time


def simulate_visit(link: Link, body: SimulatedVisitor) -> SimulationResult:
    """Repeat the decision, passing each gate that it returns, until it redirects or refuses."""
    snapshot = load_snapshot(db.session.connection(), link.slug)
    if snapshot is None:
        return SimulationResult(notices=["not_found"], redirect=None)
    visitor = Visitor(country=body.country, language=body.language, device=body.device, os=body.os)
    now = body.at or get_current_time()
    notices: list[NoticeKind] = []
    while True:
        outcome = decide_outcome(snapshot, visitor, now, link.click_count, random.random())
        if not isinstance(outcome, Notice):
            redirect = SimulatedRedirect.model_validate(outcome)
            return SimulationResult(notices=notices, redirect=redirect)
        notices.append(outcome.kind)
        if outcome.kind == "password":
            visitor.has_password_access = True
        elif outcome.kind == "warning":
            visitor.has_accepted_warning = True
        else:
            return SimulationResult(notices=notices, redirect=None)
