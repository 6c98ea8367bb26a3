"""Where the district's streets, parks and neighbourhoods lie, in grid coordinates."""

from dev.district.grid import GridPoint, build_rectangle

FIRST_COLUMN, LAST_COLUMN = -12, 13
FIRST_ROW, LAST_ROW = -13, 9

# row: {first column of a name: name}
ROW_NAMES = {
    9: {-12: "Carrer de la Indústria"},
    8: {-12: "Carrer de Còrsega"},
    7: {-12: "Carrer del Rosselló"},
    6: {-12: "Carrer de Provença"},
    5: {-12: "Carrer de Mallorca"},
    4: {-12: "Carrer de València"},
    3: {-12: "Carrer d'Aragó", 8: "Rambla de Guipúscoa"},
    2: {-12: "Carrer del Consell de Cent", 5: "Carrer del Concili de Trento"},
    1: {-12: "Carrer de la Diputació", 1: "Carrer d'Andrade"},
    0: {-12: "Gran Via de les Corts Catalanes"},
    -1: {-12: "Carrer de Casp", -1: "Carrer del Perú"},
    -2: {-12: "Carrer d'Ausiàs Marc", -2: "Carrer de Bolívia"},
    -3: {-12: "Carrer d'Alí Bei", -3: "Carrer de Tànger", 6: "Carrer del Marroc"},
    -4: {-12: "Avinguda de Vilanova", -4: "Carrer de Sancho de Ávila"},
    -5: {-12: "Carrer dels Almogàvers"},
    -6: {-12: "Carrer de Buenaventura Muñoz", -5: "Carrer de Pallars"},
    -7: {-12: "Passeig de Pujades", -7: "Carrer de Pujades"},
    -8: {-12: "Carrer de la Princesa", -7: "Carrer de Llull"},
    -9: {-12: "Carrer de la Ribera", -7: "Carrer de Ramon Turró"},
    -10: {-12: "Avinguda del Marquès de l'Argentera", -7: "Carrer del Doctor Trueta"},
    -11: {-12: "Passeig de Circumval·lació", -7: "Avinguda d'Icària", 1: "Carrer del Taulat"},
    -12: {
        -12: "Carrer del Doctor Aiguader",
        -6: "Carrer de Salvador Espriu",
        4: "Passeig de Calvell",
    },
    -13: {-12: "Avinguda del Litoral"},
}
# column: {first row of a name: name}
COLUMN_NAMES = {
    -12: {-13: "Carrer del Comerç", -3: "Carrer de Girona"},
    -11: {-13: "Passeig de Picasso", -4: "Carrer de Bailèn"},
    -10: {-13: "Passeig de Lluís Companys", -4: "Passeig de Sant Joan"},
    -9: {-13: "Carrer de Roger de Flor"},
    -8: {-13: "Carrer de Nàpols"},
    -7: {-13: "Carrer de Wellington", -4: "Carrer de Sicília"},
    -6: {-13: "Carrer de Ramon Trias Fargas", -9: "Carrer de Sardenya"},
    -5: {-13: "Carrer de la Marina"},
    -4: {-13: "Carrer de Joan d'Àustria", -4: "Carrer de Lepant"},
    -3: {-13: "Carrer de Zamora", -3: "Carrer de Padilla"},
    -2: {-13: "Carrer de Pamplona", -2: "Carrer de los Castillejos"},
    -1: {-13: "Carrer d'Àlaba", 0: "Carrer de Cartagena"},
    0: {-13: "Carrer d'Àvila", 0: "Carrer del Dos de Maig"},
    1: {-13: "Carrer de Badajoz", 0: "Carrer de la Independència"},
    2: {-13: "Carrer de la Ciutat de Granada", 0: "Carrer de Xifré"},
    3: {-13: "Carrer de Roc Boronat", 0: "Carrer de Rogent"},
    4: {-13: "Carrer de la Llacuna", 0: "Carrer de la Muntanya"},
    5: {-13: "Rambla del Poblenou", 0: "Carrer de la Nació"},
    6: {-13: "Carrer de Marià Aguiló", -5: "Carrer de Castella", 0: "Carrer de Trinxant"},
    7: {-13: "Carrer de Bilbao", 3: "Carrer de las Navas de Tolosa"},
    8: {-13: "Carrer de Lope de Vega", 3: "Carrer de Biscaia"},
    9: {-13: "Carrer d'Espronceda"},
    10: {-13: "Carrer de Bac de Roda", 4: "Carrer de Felip II"},
    11: {-13: "Carrer de Fluvià"},
    12: {-13: "Carrer de Provençals"},
    13: {-13: "Carrer de la Selva de Mar"},
}
# Every other street is residential.
HIGHWAY_VALUES = {
    "Gran Via de les Corts Catalanes": "primary",
    "Carrer d'Aragó": "primary",
    "Rambla de Guipúscoa": "primary",
    "Avinguda del Litoral": "primary",
    "Carrer de la Marina": "secondary",
    "Carrer de Bac de Roda": "secondary",
    "Carrer de Felip II": "secondary",
    "Passeig de Sant Joan": "secondary",
    "Carrer de Mallorca": "tertiary",
    "Carrer dels Almogàvers": "tertiary",
    "Avinguda d'Icària": "secondary",
    "Carrer del Taulat": "secondary",
    "Carrer de Bilbao": "tertiary",
    "Carrer de Badajoz": "secondary",
    "Carrer de la Independència": "secondary",
    "Carrer de Pujades": "secondary",
    "Rambla del Poblenou": "pedestrian",
}
# An avenue has a node wherever it crosses a column.
AVENUES: dict[str, list[GridPoint]] = {
    "Avinguda Diagonal": [(column, -column / 2) for column in range(FIRST_COLUMN, LAST_COLUMN + 1)],
    "Avinguda Meridiana": [(column, column) for column in range(-7, LAST_ROW + 1)],
}

# name: (left, bottom, right, top)
PARKS = {
    "Parc de la Ciutadella": (-11, -11, -7, -7),
    "Parc de l'Estació del Nord": (-8, -5, -5, -4),
    "Parc de les Glòries": (-1, 0, 1, 2),
    "Parc del Centre del Poblenou": (7, -4, 9, -2),
    "Parc del Poblenou": (2, -13, 6, -12),
    "Parc del Clot": (4, 1, 5, 3),
    "Plaça de Gaudí": (-5, 5, -4, 6),
    "Plaça de la Sagrada Família": (-7, 5, -6, 6),
    "Parc de Carles I": (-6, -11, -5, -10),
}
LAKE: list[GridPoint] = [
    *((-8.8, -8.7), (-8.55, -8.85), (-8.25, -8.75), (-8.15, -8.5)),
    *((-8.3, -8.25), (-8.5, -8.2), (-8.6, -8.4), (-8.8, -8.45)),
]

PROMENADE_NAME = "Passeig Marítim del Bogatell"
PROMENADE_ROW = -13.5
# Four beaches, with a breakwater between each two.
BEACH_SHORE: list[GridPoint] = [
    *((-3.2, -14.6), (-2.6, -14.3), (-1.8, -14.15), (-1, -14.2), (-0.2, -14.45)),
    *((-0.1, -15), (0.1, -15), (0.2, -14.45), (1.2, -14.15), (2.5, -14.05), (3.8, -14.15)),
    *((4.8, -14.4), (4.9, -14.95), (5.1, -14.95), (5.2, -14.4), (6, -14.1), (7, -14), (8, -14.1)),
    *((8.8, -14.35), (8.9, -14.9), (9.1, -14.9), (9.2, -14.35), (10, -14.05), (11, -13.95)),
    *((12, -14), (13, -14.1)),
]
# Runs north-east, with the sea on its right, and meets the world layer's coast at the bounds.
COASTLINE: list[GridPoint] = [
    *((-11, -21.6), (-8.55, -18.1), (-7.2, -16.2), (-6.2, -15.5), (-5.8, -16.2), (-3.2, -16.2)),
    *((-3.2, -16), (-5.3, -15.9), (-5.3, -14.7), (-3.7, -14.7), (-3.7, -15.6), (-3.4, -15.6)),
    *BEACH_SHORE,
    *((13.55, -14.15), (17, -14.2)),
]

NEIGHBOURHOODS: dict[str, list[GridPoint]] = {
    "la Dreta de l'Eixample": build_rectangle(-12, -3, -8, 9),
    "la Sagrada Família": build_rectangle(-8, 2, 0, 9),
    "el Fort Pienc": [(-8, -5), (-5, -5), (0, 0), (0, 2), (-8, 2)],
    "Sant Pere, Santa Caterina i la Ribera": [
        *((-12, -15), (-7, -15), (-7, -5), (-8, -5), (-8, -3), (-12, -3))
    ],
    "el Parc i la Llacuna del Poblenou": [
        *((-7, -8), (0, -8), (0, -5), (4, -5), (4, 0), (0, 0), (-5, -5), (-7, -5))
    ],
    "la Vila Olímpica del Poblenou": build_rectangle(-7, -15, 0, -8),
    "el Poblenou": [(0, -15), (10, -15), (10, -5), (4, -2), (4, -5), (0, -5)],
    "Provençals del Poblenou": [(4, -2), (13, -6.5), (13, 0), (4, 0)],
    "Diagonal Mar": [(10, -15), (13, -15), (13, -6.5), (10, -5)],
    "el Clot": [(0, 0), (9, 0), (9, 9)],
    "el Camp de l'Arpa del Clot": [(0, 0), (9, 9), (0, 9)],
    "Sant Martí de Provençals": build_rectangle(9, 0, 13, 9),
}


def is_inside_park(point: GridPoint) -> bool:
    column, row = point
    return any(
        left < column < right and bottom < row < top for left, bottom, right, top in PARKS.values()
    )


def find_street(names: dict[int, str], index: float) -> tuple[str, int]:
    """Return the name that a row or column has at index, and the index where the name starts."""
    start = max(first_index for first_index in names if first_index <= index)
    return names[start], start
