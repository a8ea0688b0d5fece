from fastapi import APIRouter

router = APIRouter(tags=["data_views"])
