"""A page's theme. Every value is a colour, a number or an enum, so it is safe inside CSS."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from waypost.schemas import RequestSchema

PageFont = Literal[
    "inter",
    "playfair-display",
    "fraunces",
    "instrument-serif",
    "space-grotesk",
    "bricolage-grotesque",
    "nunito",
    "dm-mono",
]
ButtonShape = Literal["square", "rounded", "pill"]
ButtonStyle = Literal["solid", "outline", "soft", "shadow"]
ThemeColor = Annotated[str, StringConstraints(pattern=r"^#[0-9a-fA-F]{6}$")]


class PageTheme(RequestSchema):
    bg: ThemeColor = "#ffffff"
    bg2: ThemeColor | None = Field(default=None, description="The end colour of a gradient.")
    gradient_angle: int = Field(default=180, ge=0, le=360, description="As in CSS: 180 is down.")
    text: ThemeColor = "#141416"
    button: ThemeColor = "#141416"
    font: PageFont = "inter"
    button_shape: ButtonShape = "rounded"
    button_style: ButtonStyle = "solid"
