from uuid import UUID


def seed_pages(owner_id: UUID) -> None:
    pass
