from http import HTTPStatus

from fastapi import APIRouter

from pastwise.accounts.dependencies import Contributor, CurrentUser, Moderator
from pastwise.catalogue.models import AnswerKey, Material, Solution
from pastwise.catalogue.schemas import AnswerKeyResponse, MaterialResponse, SolutionResponse
from pastwise.core.database import DbSession
from pastwise.core.pagination import Cursor, Page
from pastwise.uploads.history import fetch_upload_page
from pastwise.uploads.multipart import describe_form
from pastwise.uploads.receiver import RequestUploadReceiver
from pastwise.uploads.schemas import AnswerKeyForm, MaterialForm, SolutionForm, UploadSummary
from pastwise.uploads.service import create_answer_key, create_material, create_solution

router = APIRouter(tags=["uploads"])


@router.post("/uploads", status_code=HTTPStatus.CREATED, openapi_extra=describe_form(MaterialForm))
async def upload_material(author: Contributor, receiver: RequestUploadReceiver) -> MaterialResponse:
    """Submit a material for moderation."""
    material = await receiver.receive_submission(author, Material, MaterialForm, create_material)
    return MaterialResponse.model_validate(material)


@router.post(
    "/solutions", status_code=HTTPStatus.CREATED, openapi_extra=describe_form(SolutionForm)
)
async def upload_solution(author: Contributor, receiver: RequestUploadReceiver) -> SolutionResponse:
    """Submit a worked solution to exactly one of `materialId` and `requestId` for moderation."""
    solution = await receiver.receive_submission(author, Solution, SolutionForm, create_solution)
    return SolutionResponse.model_validate(solution)


@router.post(
    "/answer-keys", status_code=HTTPStatus.CREATED, openapi_extra=describe_form(AnswerKeyForm)
)
async def upload_answer_key(
    author: Moderator, receiver: RequestUploadReceiver
) -> AnswerKeyResponse:
    """Submit a key for moderation. If the material has a key, approval replaces its file."""
    answer_key = await receiver.receive_submission(
        author, AnswerKey, AnswerKeyForm, create_answer_key
    )
    return AnswerKeyResponse.model_validate(answer_key)


@router.get("/me/uploads")
async def list_my_uploads(
    db_session: DbSession, user: CurrentUser, cursor: Cursor = None
) -> Page[UploadSummary]:
    """List the caller's materials, solutions and answer keys in every status, newest first."""
    return await fetch_upload_page(db_session, user, cursor)
