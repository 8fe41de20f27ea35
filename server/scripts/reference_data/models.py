from dataclasses import dataclass, field


@dataclass(kw_only=True, eq=False)
class Locality:
    id: str
    geoname_id: str
    name: str
    alternate_names: list[str]
    feature_code: str
    country_code: str
    region_code: str
    lat: float
    lng: float
    elevation_m: int
    timezone: str
    population: int
    iata_codes: list[str] = field(default_factory=list)
    is_destination: bool = False

    @property
    def is_town(self) -> bool:
        return self.feature_code.startswith("PPL")

    def set_primary_name(self, name: str) -> None:
        self.alternate_names.insert(0, self.name)
        self.name = name
