"""The structure of the files in `content/`. Document text uses ReportLab's paragraph markup."""

import tomllib
from datetime import timedelta
from pathlib import Path

from pydantic import BaseModel, ConfigDict, Field

from pastwise.accounts.models import Role
from pastwise.catalogue.models import MaterialType, ModerationStatus, Semester
from pastwise.community.models import RequestState

CONTENT_DIRECTORY = Path(__file__).parent / "content"


class SeedModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class Question(SeedModel):
    prompt: str
    answer: str


class SolutionSeed(SeedModel):
    author: str
    age: timedelta
    status: ModerationStatus = ModerationStatus.APPROVED


class MaterialSeed(SeedModel):
    type: MaterialType
    session_year: str
    # Defaults to the course's title.
    title: str | None = None
    # None for a material that the operator imported.
    author: str | None = None
    status: ModerationStatus = ModerationStatus.APPROVED
    reject_reason: str | None = None
    key_price_naira: int | None = None
    solutions: tuple[SolutionSeed, ...] = ()
    # The text of a note or an official document, by heading.
    sections: dict[str, str] = Field(default_factory=dict)


class CourseSeed(SeedModel):
    faculty: str
    department: str
    code: str
    former_codes: tuple[str, ...] = ()
    title: str
    level: int
    semester: Semester | None = None
    is_general: bool = False
    # Definitions by term, from which the objective questions are generated.
    glossary: dict[str, str]
    questions: list[Question]
    materials: list[MaterialSeed]


class UserSeed(SeedModel):
    email: str
    display_name: str
    faculty: str
    level: int
    role: Role = Role.STUDENT


class MaterialReference(SeedModel):
    course_code: str
    type: MaterialType
    session_year: str | None = None

    @property
    def key(self) -> str:
        return f"{self.course_code} {self.type} {self.session_year}"


class ReplySeed(SeedModel):
    author: str
    body: str
    # Whether the reply links the material that its request describes.
    links_material: bool = False


class RequestSeed(MaterialReference):
    author: str
    body: str
    state: RequestState = RequestState.OPEN
    age: timedelta
    replies: tuple[ReplySeed, ...] = ()
    solutions: tuple[SolutionSeed, ...] = ()


class ReportSeed(MaterialReference):
    reporter: str
    reason: str


class ReadsSeed(MaterialReference):
    reader_count: int


class CommunitySeed(SeedModel):
    reads: list[ReadsSeed]
    users: dict[str, UserSeed]
    requests: list[RequestSeed]
    reports: list[ReportSeed]


def read_toml(path: Path) -> dict[str, object]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


def load_course_seeds() -> list[CourseSeed]:
    paths = sorted(CONTENT_DIRECTORY.glob("courses/*.toml"))
    return [CourseSeed.model_validate(read_toml(path)) for path in paths]


def load_community_seed() -> CommunitySeed:
    return CommunitySeed.model_validate(read_toml(CONTENT_DIRECTORY / "community.toml"))
