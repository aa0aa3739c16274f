"""A page's theme. Every value is a colour, a number or an enum, so it is safe inside CSS."""

from typing import Literal

from pydantic import Field

from waypost.schemas import HexColor, RequestSchema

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


class PageTheme(RequestSchema):
    bg: HexColor = "#ffffff"
    bg2: HexColor | None = Field(default=None, description="The end colour of a gradient.")
    gradient_angle: int = Field(default=180, ge=0, le=360, description="As in CSS: 180 is down.")
    text: HexColor = "#141416"
    button: HexColor = "#141416"
    font: PageFont = "inter"
    button_shape: ButtonShape = "rounded"
    button_style: ButtonStyle = "solid"
