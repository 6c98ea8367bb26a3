import django.contrib.gis.db.models.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
import django.db.models.functions.text
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [("common", "0001_extensions")]

    operations = [
        migrations.CreateModel(
            name="WorldFeature",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("layer", models.CharField(max_length=16)),
                ("min_zoom", models.PositiveSmallIntegerField()),
                ("properties", models.JSONField()),
                ("geometry", django.contrib.gis.db.models.fields.GeometryField(srid=3857)),
                ("max_zoom", models.PositiveSmallIntegerField()),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="City",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("name", models.CharField(max_length=100)),
                ("bounds", django.contrib.gis.db.models.fields.PolygonField(srid=3857)),
                ("imported_at", models.DateTimeField(auto_now_add=True)),
            ],
            options={
                "verbose_name_plural": "cities",
                "constraints": [
                    models.UniqueConstraint(
                        django.db.models.functions.text.Lower("name"), name="geo_city_unique_name"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Address",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("street", models.TextField()),
                ("house_number", models.TextField()),
                ("geometry", django.contrib.gis.db.models.fields.GeometryField(srid=3857)),
                (
                    "city",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="geo.city"
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "addresses",
            },
        ),
        migrations.CreateModel(
            name="MapFeature",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("layer", models.CharField(max_length=16)),
                ("min_zoom", models.PositiveSmallIntegerField()),
                ("properties", models.JSONField()),
                ("geometry", django.contrib.gis.db.models.fields.GeometryField(srid=3857)),
                (
                    "city",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="geo.city"
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Street",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("name", models.TextField()),
                ("geometry", django.contrib.gis.db.models.fields.LineStringField(srid=3857)),
                (
                    "city",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="geo.city"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Tile",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("z", models.PositiveSmallIntegerField()),
                ("x", models.PositiveIntegerField()),
                ("y", models.PositiveIntegerField()),
                ("data", models.BinaryField()),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("z", "x", "y"), name="geo_tile_unique_zxy")
                ],
            },
        ),
        migrations.CreateModel(
            name="WalkEdge",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("source", models.BigIntegerField()),
                ("target", models.BigIntegerField()),
                ("length_m", models.FloatField()),
                ("geometry", django.contrib.gis.db.models.fields.LineStringField(srid=3857)),
                (
                    "city",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="geo.city"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Place",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("street", "Street"),
                            ("neighbourhood", "Neighbourhood"),
                            ("city", "City"),
                        ],
                        max_length=16,
                    ),
                ),
                ("name", models.TextField()),
                ("context", models.TextField(blank=True, db_default="")),
                ("country_code", models.CharField(blank=True, db_default="", max_length=2)),
                (
                    "importance",
                    models.PositiveIntegerField(
                        help_text="Population, or street length in metres."
                    ),
                ),
                ("zoom", models.PositiveSmallIntegerField()),
                ("location", django.contrib.gis.db.models.fields.PointField(srid=3857)),
                (
                    "boundary",
                    django.contrib.gis.db.models.fields.GeometryField(null=True, srid=3857),
                ),
                ("search_name", models.TextField(help_text="The normalised name.")),
                (
                    "search_aliases",
                    models.TextField(help_text="Every normalised name, between '|' separators."),
                ),
                (
                    "search_context",
                    models.TextField(help_text="The normalised context and country names."),
                ),
                (
                    "city",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="geo.city",
                    ),
                ),
            ],
            options={
                "indexes": [
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["search_aliases", "search_name"],
                        name="geo_place_aliases",
                        opclasses=["gin_trgm_ops", "gin_trgm_ops"],
                    )
                ],
            },
        ),
    ]
