from typing import NamedTuple


class Palette(NamedTuple):
    land: str
    building: str
    park: str
    sand: str
    water: str
    path: str
    minor_street: str
    major_street: str
    rail: str
    border: str
    street_label: str
    place_label: str


PALETTES = {
    "dark": Palette(
        land="#161618",
        building="#26262a",
        park="#1b2c20",
        sand="#24221c",
        water="#10222f",
        path="#303035",
        minor_street="#36363c",
        major_street="#505058",
        rail="#3a3a3e",
        border="#505058",
        street_label="#a19e96",
        place_label="#c9c6bd",
    ),
    "light": Palette(
        land="#efede7",
        building="#e1ddd3",
        park="#d5e3c4",
        sand="#efe6cd",
        water="#c3d8e3",
        path="#faf9f6",
        minor_street="#ffffff",
        major_street="#ffffff",
        rail="#cfcbc1",
        border="#b4b1a8",
        street_label="#625f58",
        place_label="#46443e",
    ),
}
