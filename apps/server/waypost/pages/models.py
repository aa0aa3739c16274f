from sqlalchemy.orm import Mapped

from waypost.extensions import Model
from waypost.slugs.models import Target, create_slug_foreign_key


class Page(Target, Model):
    __tablename__ = "pages"
    __table_args__ = (create_slug_foreign_key(),)

    title: Mapped[str]
