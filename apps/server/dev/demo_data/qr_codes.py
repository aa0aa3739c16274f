from uuid import UUID


def seed_qr_codes(owner_id: UUID) -> None:
    pass
